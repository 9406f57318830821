import type { ReactElement, ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { usePaint } from '../Canvas';
import { PALETTE } from '../palette';
import { Circles, Ground, PALE_OUTLINE, Stroke } from '../shapes';

const OPENING = { cx: 120, cy: 88, rx: 84, ry: 27 };

const STAVE_SEAMS =
  'M33 100V145.6M48 108V154.6M69 114V161.4M94 118V165.6M120 120V167M146 118V165.6M171 114V161.4M192 108V154.6M207 100V145.6';

const JETS = [
  [66, 79, 2.6],
  [101, 72, 2.8],
  [139, 72, 2.8],
  [174, 79, 2.6],
] as const;

/** Returns the part of the opening that water covers when it is `depth` below the rim. */
function buildSurfacePath(depth: number): string {
  const { cx, cy, rx, ry } = OPENING;
  const halfWidth = rx * Math.sqrt(1 - (depth / 2 / ry) ** 2);
  const y = cy + depth / 2;
  const arc = `A${rx} ${ry} 0 0 1`;
  return `M${cx - halfWidth} ${y}${arc} ${cx + halfWidth} ${y}${arc} ${cx - halfWidth} ${y}Z`;
}

interface TubProps {
  /** How far the water is below the rim. Omit it for an empty tub. */
  waterDepth?: number;
  /** Drawn over the tub, in the same coordinates. */
  children?: ReactNode;
}

export function Tub({ waterDepth, children }: TubProps): ReactElement {
  const staves = usePaint('staves');
  const waterGlow = usePaint('waterGlow');
  const isFull = waterDepth !== undefined && waterDepth < 10;
  return (
    <G>
      <Ground cy={151} rx={107} ry={23} />
      <Path d="M25.5 88V132A94.5 35 0 0 0 214.5 132V88Z" fill={staves} />
      <Stroke d={STAVE_SEAMS} stroke={PALETTE.ink} strokeOpacity={0.55} strokeWidth={1.4} />
      <Path d="M25.5 88V93A94.5 35 0 0 0 214.5 93V88Z" fill={PALETTE.ink} fillOpacity={0.35} />
      <Ellipse cx={120} cy={88} rx={96} ry={35} fill={PALETTE.shell} {...PALE_OUTLINE} />
      <Ellipse {...OPENING} fill={PALETTE.shellEdge} />
      {!isFull && (
        <Circles circles={JETS} fill={PALETTE.steel} stroke={PALETTE.shell} strokeWidth={1.4} />
      )}
      {waterDepth === undefined ? (
        <Path d={buildSurfacePath(30)} fill={PALETTE.shellShade} />
      ) : (
        <Path d={buildSurfacePath(waterDepth)} fill={waterGlow} />
      )}
      {children}
    </G>
  );
}

interface RipplesProps {
  cx: number;
  cy: number;
  /** Horizontal radii, innermost first. */
  radii: readonly number[];
}

export function Ripples({ cx, cy, radii }: RipplesProps): ReactElement {
  return (
    <G fill="none" stroke={PALETTE.white} strokeWidth={1.5}>
      {radii.map((radius, index) => (
        <Ellipse
          key={radius}
          cx={cx}
          cy={cy}
          rx={radius}
          ry={radius * 0.29}
          strokeOpacity={0.85 - index * 0.24}
        />
      ))}
    </G>
  );
}
