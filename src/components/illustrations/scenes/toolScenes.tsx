import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePaint } from '../Canvas';
import { PALETTE } from '../palette';
import { Circles, Drop, Ground, PALE_OUTLINE, Sparkle, Stroke } from '../shapes';
import { Ripples } from './Tub';

const STRIP_PAD_COLORS = [PALETTE.violet, PALETTE.orange, PALETTE.lime, PALETTE.blue];

export function TestStripScene(): ReactElement {
  const shell = usePaint('shell');
  return (
    <G>
      <Ellipse cx={116} cy={148} rx={84} ry={23} fill={usePaint('waterGlow')} />
      <Ripples cx={102} cy={149} radii={[24, 42, 60]} />
      <G transform="rotate(18 120 84)">
        <Rect x={104} y={10} width={32} height={142} rx={7} fill={shell} {...PALE_OUTLINE} />
        {STRIP_PAD_COLORS.map((color, index) => (
          <Rect
            key={color}
            x={109}
            y={47 + index * 26}
            width={22}
            height={21}
            rx={4}
            fill={color}
          />
        ))}
        <Stroke d="M113 21h14M113 28h14" stroke={PALETTE.shellEdge} strokeWidth={2} />
      </G>
      <Drop x={166} y={94} scale={1.15} />
      <Drop x={72} y={92} scale={0.7} />
      <Sparkle x={84} y={46} />
    </G>
  );
}

export function SpoonScene(): ReactElement {
  return (
    <G>
      <Ellipse cx={100} cy={148} rx={84} ry={23} fill={usePaint('waterGlow')} />
      <Ripples cx={72} cy={147} radii={[12, 28, 44]} />
      <G transform="rotate(-14 100 62)">
        <Path d="M120 58h90a8 8 0 0 1 0 16h-90Z" fill={PALETTE.slateLight} />
        <Circles circles={[[209, 66, 3]]} fill={PALETTE.shell} />
        <Path d="M50 60a40 38 0 0 0 80 0Z" fill={PALETTE.slate} />
        <Ellipse cx={90} cy={60} rx={40} ry={11} fill={PALETTE.slateLight} />
        <Path
          d="M55 60C68 48 76 30 90 30S112 48 125 60C118 71 62 71 55 60Z"
          fill={usePaint('shell')}
          {...PALE_OUTLINE}
        />
        <Circles
          circles={[
            [88, 42, 1.5],
            [98, 52, 1.5],
            [78, 55, 1.5],
            [108, 59, 1.5],
            [90, 61, 1.5],
          ]}
          fill={PALETTE.shellEdge}
        />
        <Stroke d="M62 77q6 11 17 14" stroke={PALETTE.steel} strokeWidth={2.5} />
      </G>
      <Circles
        circles={[
          [47, 86, 3],
          [54, 100, 3.4],
          [46, 108, 2.4],
          [62, 115, 2.8],
          [53, 123, 3.2],
          [65, 133, 2.6],
        ]}
        fill={PALETTE.white}
        {...PALE_OUTLINE}
      />
    </G>
  );
}

export function ClothScene(): ReactElement {
  return (
    <G>
      <Ground cy={152} rx={92} ry={16} />
      <Path
        d="M40 112L124 84L202 112q8 4 0 10L120 154q-5 2 -10 0L40 124q-9 -6 0 -12Z"
        fill={PALETTE.amberDark}
      />
      <Path
        d="M42 92C70 82 92 62 122 58q5 0 9 2C156 72 180 82 200 96q7 6 -1 10C170 116 146 132 120 140q-5 1 -9 -1C88 124 66 116 42 103q-8 -6 0 -11Z"
        fill={PALETTE.amber}
      />
      <Stroke
        d="M52 97C76 88 96 70 124 66C146 77 168 86 188 100C164 109 142 123 117 131C96 118 74 109 52 97Z"
        stroke={PALETTE.chalk}
        strokeWidth={1.6}
        strokeDasharray="4 4.5"
      />
      <Stroke
        d="M100 94q20 2 38 16M118 84q16 2 30 13"
        stroke={PALETTE.amberDark}
        strokeWidth={2.2}
      />
      <Circles
        circles={[
          [62, 72, 15],
          [84, 58, 10],
          [46, 46, 6.5],
          [70, 34, 4],
        ]}
        fill={PALETTE.waterLight}
        fillOpacity={0.85}
        stroke={PALETTE.water}
        strokeWidth={1.5}
      />
      <Stroke d="M53 71a9 9 0 0 1 7 -8" stroke={PALETTE.white} strokeWidth={2.4} />
      <Sparkle x={178} y={48} scale={1.6} />
      <Sparkle x={152} y={28} scale={0.8} />
    </G>
  );
}
