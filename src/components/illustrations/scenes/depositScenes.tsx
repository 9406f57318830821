import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Circles, Stroke } from '../shapes';
import { Basin } from './Basin';

const CRYSTALS_PATH = 'M-26 0l3 -15l9 5l6 -20l11 13l8 -9l6 14l7 -3l3 15Z';
const STAIN_PATH =
  'M-20 -6C-24 -20 -8 -24 0 -18C10 -26 26 -16 20 -4C30 6 18 20 6 15C-2 24 -18 20 -17 10C-28 8 -28 -3 -20 -6Z';

const CRYSTAL_PAINT = {
  fill: PALETTE.chalk,
  stroke: PALETTE.chalkShade,
  strokeWidth: 1.5,
  strokeLinejoin: 'round',
} as const;

export function ScaleScene(): ReactElement {
  return (
    <Basin
      submerged={
        <G {...CRYSTAL_PAINT}>
          <Path d={CRYSTALS_PATH} transform="translate(44 94) rotate(90) scale(0.95)" />
          <Path d={CRYSTALS_PATH} transform="translate(196 98) rotate(-90) scale(0.9)" />
          <Path d={CRYSTALS_PATH} transform="translate(148 150) scale(-1.05 1.05)" />
          <Path d={CRYSTALS_PATH} transform="translate(102 150) scale(1.4)" />
          <Path d="M122 92l7 4l-3 7l-7 -3ZM146 100l6 -2l2 6l-6 2Z" />
        </G>
      }
    >
      <G {...CRYSTAL_PAINT}>
        <Path d={CRYSTALS_PATH} transform="translate(180 49) scale(1.1)" />
        <Path d={CRYSTALS_PATH} transform="translate(54 49) scale(-0.65 0.65)" />
      </G>
    </Basin>
  );
}

export function StainingScene(): ReactElement {
  return (
    <Basin
      submerged={
        <G fill={PALETTE.rust}>
          <Path d={STAIN_PATH} transform="translate(90 118)" />
          <Path d={STAIN_PATH} transform="translate(91 119) scale(0.5)" fill={PALETTE.rustDark} />
          <Path d={STAIN_PATH} transform="translate(160 128) rotate(70) scale(0.6)" />
          <Circles
            circles={[
              [126, 134, 4],
              [128, 106, 3],
            ]}
          />
        </G>
      }
    >
      <Path
        d="M140 48h48v24a5 5 0 0 1 -10 0v-2a4 4 0 0 0 -8 0v26a6 6 0 0 1 -12 0V68a4 4 0 0 0 -8 0v8a5 5 0 0 1 -10 0Z"
        fill={PALETTE.rust}
      />
    </Basin>
  );
}

export function ScumLineScene(): ReactElement {
  return (
    <Basin
      submerged={
        <G>
          <Path
            d="M42 70q13 -6 26 0t26 0t26 0t26 0t26 0t26 0V90q-8 8 -16 2t-14 4t-16 -2t-18 0t-16 2t-18 -3t-16 3t-18 -3t-24 -3Z"
            fill={PALETTE.grime}
          />
          <Stroke
            d="M44 79q12 -6 24 0t26 0t26 0t26 0t26 0t24 0"
            stroke={PALETTE.grimeDark}
            strokeWidth={5}
          />
          <Circles
            circles={[
              [70, 108, 3.5],
              [112, 109, 2.5],
              [150, 110, 4],
              [178, 107, 2.5],
            ]}
            fill={PALETTE.grime}
          />
          <Stroke
            d="M84 132q9 -5 18 0t18 0t18 0t18 0"
            stroke={PALETTE.white}
            strokeOpacity={0.6}
            strokeWidth={2.5}
          />
        </G>
      }
    />
  );
}
