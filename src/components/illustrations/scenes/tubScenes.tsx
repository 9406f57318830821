import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePaint } from '../Canvas';
import { PALETTE } from '../palette';
import { ArrowBadge, Circles, Drop, Sparkle, Stroke, Vapour } from '../shapes';
import { Ripples, Tub } from './Tub';

function Hose({ path }: { path: string }): ReactElement {
  return (
    <G>
      <Stroke d={path} stroke={PALETTE.green} strokeWidth={8} />
      <Stroke d={path} stroke={PALETTE.white} strokeOpacity={0.25} strokeWidth={2} />
    </G>
  );
}

export function FullTubScene(): ReactElement {
  return (
    <Tub waterDepth={5}>
      <Ripples cx={120} cy={92} radii={[17, 37, 58]} />
      <Vapour x={88} y={52} scale={0.62} opacity={0.45} />
      <Vapour x={120} y={59} opacity={0.85} />
      <Vapour x={152} y={52} scale={0.62} opacity={0.45} />
    </Tub>
  );
}

export function DrainingTubScene(): ReactElement {
  return (
    <G transform="translate(2 -5) scale(0.92)">
      <Tub waterDepth={22}>
        <Stroke
          d="M120 100c6 -2 12 1 6 3.5c-9 3.5 -27 0 -22 -5.5c6 -6.5 38 -6 42 1.5c3 8 -30 13 -54 6"
          stroke={PALETTE.white}
          strokeOpacity={0.85}
          strokeWidth={1.8}
        />
        <ArrowBadge x={120} y={31} direction="down" />
        <Ellipse cx={221} cy={180} rx={33} ry={9} fill={usePaint('waterGlow')} />
        <Ripples cx={224} cy={180} radii={[9, 20]} />
        <Circles circles={[[176, 146, 8]]} fill={PALETTE.shellShade} />
        <Stroke d="M217 166q7 3 7 13" stroke={PALETTE.water} strokeWidth={5} />
        <Hose path="M176 146c4 22 22 15 38 19" />
      </Tub>
    </G>
  );
}

export function RefillingTubScene(): ReactElement {
  return (
    <G transform="translate(-4 -3)">
      <Tub waterDepth={17}>
        <Ripples cx={116} cy={97} radii={[13, 30, 48]} />
        <Path
          d="M143 25C120 38 110 66 110 97q6 3 12 0C122 70 130 46 147 32Z"
          fill={PALETTE.water}
        />
        <Stroke
          d="M134 38Q118 58 116 86"
          stroke={PALETTE.white}
          strokeOpacity={0.7}
          strokeWidth={1.6}
        />
        <Hose path="M152 25C196 4 232 34 229 88C228 118 238 150 222 166Q210 177 186 176" />
        <Rect
          x={140}
          y={20}
          width={19}
          height={12}
          rx={3}
          fill={PALETTE.amber}
          transform="rotate(-27 150 26)"
        />
        <Drop x={98} y={42} scale={0.55} />
        <Drop x={112} y={26} scale={0.4} />
      </Tub>
    </G>
  );
}

export function EmptyTubScene(): ReactElement {
  return (
    <G transform="translate(0 -10)">
      <Tub>
        <Ellipse cx={120} cy={104} rx={11} ry={3.6} fill={PALETTE.steel} />
        <Ellipse cx={120} cy={104} rx={6} ry={1.8} fill={PALETTE.slate} />
        <Sparkle x={190} y={40} scale={1.3} />
        <Sparkle x={168} y={27} scale={0.7} />
        <Sparkle x={46} y={48} scale={0.8} />
      </Tub>
    </G>
  );
}

export function CoverScene(): ReactElement {
  return (
    <G transform="translate(0 -6)">
      <Tub waterDepth={5}>
        <Ripples cx={92} cy={95} radii={[14, 30]} />
        <Path d="M96 33.5L144 103V123L96 55Z" fill={PALETTE.slate} />
        <Path d="M144 102A99 36 0 0 0 219 68V89A99 36 0 0 1 144 123Z" fill={PALETTE.slateLight} />
        <Path d="M96 33.5A99 36 0 0 1 219 68A99 36 0 0 1 144 103.5Z" fill={PALETTE.steel} />
        <Stroke
          d="M108 38A90 30.5 0 0 1 210 68A90 30.5 0 0 1 149 97.5Z"
          stroke={PALETTE.shellShade}
          strokeWidth={1.3}
          strokeDasharray="4 4"
        />
        <Stroke d="M146 113A99 36 0 0 0 218 82" stroke={PALETTE.slateDark} strokeWidth={1.5} />
        <Stroke d="M186 110v24" stroke={PALETTE.water} strokeWidth={5} />
        <Vapour x={56} y={58} scale={0.62} opacity={0.45} />
        <Vapour x={80} y={60} scale={0.85} opacity={0.8} />
      </Tub>
    </G>
  );
}
