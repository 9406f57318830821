import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Canvas } from './Canvas';
import { PALETTE } from './palette';
import { Stroke } from './shapes';

const LOGO_VIEW_BOX = { width: 100, height: 100 };

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Canvas viewBox={LOGO_VIEW_BOX} height={size}>
      <Path
        d="M47 5.5q3 -3.5 6 0C68 23 85 41 85 62A35 35 0 0 1 15 62C15 41 32 23 47 5.5Z"
        fill={PALETTE.water}
      />
      <Stroke d="M35 54H65M35 71H65" stroke={PALETTE.ink} strokeWidth={9} />
    </Canvas>
  );
}
