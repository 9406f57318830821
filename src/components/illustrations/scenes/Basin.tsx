import type { ReactElement, ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { usePaint, type PaintName } from '../Canvas';
import { PALETTE } from '../palette';
import { Ground, PALE_OUTLINE, Stroke } from '../shapes';

const WATER_PATH =
  'M42 80q13 -7 26 0t26 0t26 0t26 0t26 0t26 0V122a30 30 0 0 1 -30 30H72a30 30 0 0 1 -30 -30Z';

interface BasinProps {
  water?: PaintName;
  /** Drawn inside the shell, over the water. */
  submerged?: ReactNode;
  /** Drawn over everything. */
  children?: ReactNode;
}

/** The tub in cross-section, which leaves room to show what is in the water. */
export function Basin({ water = 'water', submerged, children }: BasinProps): ReactElement {
  return (
    <G>
      <Ground cy={163} rx={108} />
      <Path
        d="M28 56H212V150a16 16 0 0 1 -16 16H44a16 16 0 0 1 -16 -16Z"
        fill={usePaint('staves')}
      />
      <Rect x={42} y={54} width={156} height={44} fill={PALETTE.shellEdge} />
      <Path d={WATER_PATH} fill={usePaint(water)} />
      {submerged}
      <Stroke
        d="M42 56V122a30 30 0 0 0 30 30h96a30 30 0 0 0 30 -30V56"
        stroke={PALETTE.shell}
        strokeWidth={6}
      />
      <Rect x={22} y={48} width={196} height={12} rx={6} fill={PALETTE.shell} {...PALE_OUTLINE} />
      {children}
    </G>
  );
}
