import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from '../palette';
import { ArrowBadge, Circles, PALE_OUTLINE, Stroke, Vapour } from '../shapes';
import { Basin } from './Basin';

const CLOUD_PATH =
  'M-24 12a12 12 0 0 1 -1 -24a18 18 0 0 1 33 -7a14 14 0 0 1 18 11a10 10 0 0 1 -2 20Z';
const FOAM_PATH =
  'M52 92a14 14 0 0 1 -3 -27a17 17 0 0 1 19 -19a20 20 0 0 1 29 -15a24 24 0 0 1 45 -3a20 20 0 0 1 30 18a17 17 0 0 1 19 19a14 14 0 0 1 -3 27a14 14 0 0 1 -22 1a17 17 0 0 1 -30 2a15 15 0 0 1 -26 0a19 19 0 0 1 -33 -1a16 16 0 0 1 -25 -2Z';
const GERM_SPIKES = 'M-16 0H16M0 -16V16M-11.3 -11.3L11.3 11.3M-11.3 11.3L11.3 -11.3';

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
            [140, 118, 7],
            [168, 130, 4.5],
          ]}
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={2}
        />
      }
    >
      <Path d={FOAM_PATH} fill={PALETTE.white} {...PALE_OUTLINE} />
      <Circles
        circles={[
          [96, 58, 9],
          [132, 44, 6],
          [150, 68, 10],
          [70, 76, 5],
          [118, 78, 5.5],
          [178, 76, 4],
          [50, 28, 8],
          [188, 22, 9],
          [208, 34, 4.5],
          [72, 14, 4.5],
        ]}
        fill={PALETTE.waterLight}
        fillOpacity={0.75}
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
