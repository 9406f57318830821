import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePaint } from '../Canvas';
import { PALETTE } from '../palette';
import { Circles, Drop, Ground, PALE_OUTLINE, Stroke, Vapour } from '../shapes';
import { Ripples } from './Tub';

const FILTER_PLEATS = [-37, -32, -25, -17, -8.5, 0, 8.5, 17, 25, 32, 37]
  .map((offset) => `M${120 + offset} 40V152`)
  .join('');

export function FilterScene(): ReactElement {
  return (
    <G>
      <Ground cy={157} rx={66} ry={15} />
      <Ellipse cx={120} cy={140} rx={44} ry={14} fill={PALETTE.slateLight} />
      <Rect x={80} y={34} width={80} height={114} fill={usePaint('shell')} {...PALE_OUTLINE} />
      <Stroke d={FILTER_PLEATS} stroke={PALETTE.shellEdge} strokeWidth={1.6} />
      <Path d="M80 84a40 12 0 0 0 80 0v7a40 12 0 0 1 -80 0Z" fill={PALETTE.waterDeep} />
      <Path d="M76 138a44 13 0 0 0 88 0v11a44 14 0 0 1 -88 0Z" fill={PALETTE.slate} />
      <Path d="M76 28v11a44 14 0 0 0 88 0V28Z" fill={PALETTE.slate} />
      <Ellipse cx={120} cy={28} rx={44} ry={14} fill={PALETTE.slateLight} />
      <Ellipse cx={120} cy={28} rx={17} ry={5.5} fill={PALETTE.ink} />
      <Drop x={54} y={72} scale={1.25} />
      <Drop x={44} y={110} scale={0.75} />
      <Drop x={186} y={104} />
      <Drop x={192} y={66} scale={0.6} />
    </G>
  );
}

export function BreakerScene(): ReactElement {
  return (
    <G>
      <Ground rx={70} />
      <Rect x={112} y={140} width={16} height={24} rx={3} fill={PALETTE.steel} />
      <Rect
        x={64}
        y={14}
        width={112}
        height={134}
        rx={16}
        fill={usePaint('shell')}
        {...PALE_OUTLINE}
      />
      <Circles
        circles={[
          [76, 26, 2.5],
          [164, 26, 2.5],
          [76, 136, 2.5],
          [164, 136, 2.5],
        ]}
        fill={PALETTE.shellEdge}
      />
      <Rect x={90} y={32} width={60} height={98} rx={10} fill={PALETTE.slate} />
      <Stroke d="M120 40v7" stroke={PALETTE.steel} strokeWidth={2.6} />
      <Circles circles={[[120, 120, 4]]} fill="none" stroke={PALETTE.white} strokeWidth={2.2} />
      <Rect x={106} y={54} width={28} height={56} rx={6} fill={PALETTE.ink} />
      <Rect x={113} y={76} width={14} height={20} fill={PALETTE.steel} />
      <Rect x={99} y={90} width={42} height={18} rx={6} fill={PALETTE.red} />
      <Stroke d="M106 95h28" stroke={PALETTE.white} strokeOpacity={0.4} strokeWidth={2} />
      <Circles circles={[[178, 52, 22]]} fill={PALETTE.amber} />
      <Path d="M181 37l-13 18h9l-2 12l13 -18h-9Z" fill={PALETTE.ink} />
    </G>
  );
}

export function ThermometerScene(): ReactElement {
  return (
    <G>
      <Ellipse cx={120} cy={144} rx={88} ry={26} fill={usePaint('waterGlow')} />
      <Ripples cx={120} cy={146} radii={[34, 52, 70]} />
      <Path
        d="M104 26a16 16 0 0 1 32 0v83a25 25 0 1 1 -32 0Z"
        fill={usePaint('shell')}
        {...PALE_OUTLINE}
      />
      <Stroke d="M117 28V116" stroke={PALETTE.shellShade} strokeWidth={9} />
      <Stroke d="M117 54V120" stroke={PALETTE.red} strokeWidth={9} />
      <Circles circles={[[120, 128, 16]]} fill={PALETTE.red} />
      <Stroke
        d="M111 127a9 9 0 0 1 6 -7"
        stroke={PALETTE.white}
        strokeOpacity={0.6}
        strokeWidth={2.5}
      />
      <Stroke
        d="M126 34h5M126 47h5M126 60h5M126 73h5M126 86h5M126 99h5"
        stroke={PALETTE.steel}
        strokeWidth={2}
      />
      <Vapour x={70} y={106} opacity={0.6} />
      <Vapour x={170} y={100} opacity={0.6} />
    </G>
  );
}
