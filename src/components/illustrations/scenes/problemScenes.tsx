import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { ArrowBadge, Circles, PALE_OUTLINE, Stroke, Vapour } from '../shapes';
import { Basin } from './Basin';

const CLOUD_PATH =
  'M-24 12a12 12 0 0 1 -1 -24a18 18 0 0 1 33 -7a14 14 0 0 1 18 11a10 10 0 0 1 -2 20Z';
const GERM_SPIKES = 'M-16 0H16M0 -16V16M-11.3 -11.3L11.3 11.3M-11.3 11.3L11.3 -11.3';
const CRYSTALS_PATH = 'M-26 0l3 -15l9 5l6 -20l11 13l8 -9l6 14l7 -3l3 15Z';

export function CloudyScene(): ReactElement {
  return (
    <Basin
      water="cloudyWater"
      submerged={
        <G fill={PALETTE.white}>
          <Path d={CLOUD_PATH} transform="translate(94 120) scale(1.15)" />
          <Path d={CLOUD_PATH} transform="translate(160 108) scale(0.75)" fillOpacity={0.85} />
          <Stroke
            d="M138 130h36M104 142h48"
            stroke={PALETTE.white}
            strokeOpacity={0.7}
            strokeWidth={5}
          />
        </G>
      }
    >
      <Path
        d={CLOUD_PATH}
        transform="translate(176 40) scale(1.05)"
        fill={PALETTE.white}
        {...PALE_OUTLINE}
      />
    </Basin>
  );
}

export function FoamingScene(): ReactElement {
  return (
    <Basin
      submerged={
        <Circles
          circles={[
            [78, 120, 6],
            [112, 134, 4],
            [140, 116, 7],
            [168, 130, 4.5],
          ]}
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={2}
        />
      }
    >
      <Circles
        circles={[
          [116, 36, 23],
          [84, 50, 20],
          [150, 46, 22],
          [178, 62, 18],
          [60, 70, 18],
          [128, 66, 23],
          [92, 76, 19],
          [160, 79, 16],
          [186, 84, 10],
          [118, 89, 10],
        ]}
        fill={PALETTE.white}
        {...PALE_OUTLINE}
      />
      <Circles
        circles={[
          [52, 28, 8],
          [188, 24, 9],
          [208, 12, 4.5],
          [72, 13, 4.5],
        ]}
        fill={PALETTE.waterLight}
        stroke={PALETTE.water}
        strokeWidth={1.5}
      />
    </Basin>
  );
}

export function SmellScene(): ReactElement {
  return (
    <Basin
      water="staleWater"
      submerged={
        <Circles
          circles={[
            [76, 112, 7],
            [96, 132, 4],
            [128, 108, 5],
            [150, 128, 8],
            [172, 104, 4],
          ]}
          fill={PALETTE.murk}
          stroke={PALETTE.murkDeep}
          strokeWidth={1.5}
        />
      }
    >
      <Vapour x={80} y={78} scale={1.25} color={PALETTE.lime} />
      <Vapour x={120} y={78} scale={1.5} color={PALETTE.lime} />
      <Vapour x={160} y={78} scale={1.25} color={PALETTE.lime} />
    </Basin>
  );
}

export function ScaleScene(): ReactElement {
  const crust = { fill: PALETTE.chalk, stroke: PALETTE.chalkShade, strokeWidth: 1.5 };
  return (
    <Basin
      submerged={
        <G {...crust} strokeLinejoin="round">
          <Path d={CRYSTALS_PATH} transform="translate(44 94) rotate(90) scale(0.95)" />
          <Path d={CRYSTALS_PATH} transform="translate(196 98) rotate(-90) scale(0.9)" />
          <Path d={CRYSTALS_PATH} transform="translate(148 150) scale(-1.05 1.05)" />
          <Path d={CRYSTALS_PATH} transform="translate(102 150) scale(1.4)" />
          <Path d="M122 92l7 4l-3 7l-7 -3ZM146 100l6 -2l2 6l-6 2Z" />
        </G>
      }
    >
      <G {...crust} strokeLinejoin="round">
        <Path d={CRYSTALS_PATH} transform="translate(180 49) scale(1.1)" />
        <Path d={CRYSTALS_PATH} transform="translate(54 49) scale(-0.65 0.65)" />
      </G>
    </Basin>
  );
}

export function StainingScene(): ReactElement {
  const blot =
    'M-20 -6C-24 -20 -8 -24 0 -18C10 -26 26 -16 20 -4C30 6 18 20 6 15C-2 24 -18 20 -17 10C-28 8 -28 -3 -20 -6Z';
  return (
    <Basin
      submerged={
        <G fill={PALETTE.rust}>
          <Path d={blot} transform="translate(90 118)" />
          <Path d={blot} transform="translate(91 119) scale(0.5)" fill={PALETTE.rustDark} />
          <Path d={blot} transform="translate(160 128) rotate(70) scale(0.6)" />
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

function Germ({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Stroke d={GERM_SPIKES} stroke={PALETTE.green} strokeWidth={4} />
      <Circles circles={[[0, 0, 12]]} fill={PALETTE.green} />
      <Circles
        circles={[
          [-4, -3, 3],
          [4, 3, 2.2],
        ]}
        fill={PALETTE.murk}
      />
    </G>
  );
}

export function LowSanitizerScene(): ReactElement {
  return (
    <Basin
      submerged={
        <G>
          <Germ transform="translate(84 116) scale(1.2)" />
          <Germ transform="translate(128 128) rotate(20) scale(0.75)" />
          <Germ transform="translate(164 110) rotate(-15) scale(0.95)" />
        </G>
      }
    >
      <ArrowBadge x={120} y={46} scale={1.6} direction="down" color={PALETTE.amber} />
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
