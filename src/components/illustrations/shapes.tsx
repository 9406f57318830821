import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, type CircleProps, type PathProps } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { usePaint } from './Canvas';
import { GROUND_COLORS, PALETTE } from './palette';

/** Keeps a pale shape visible on a white card. */
export const PALE_OUTLINE = {
  stroke: PALETTE.shellEdge,
  strokeWidth: 1.2,
  strokeLinejoin: 'round',
} as const;

/** An unfilled path with round ends. */
export function Stroke(props: PathProps): ReactElement {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

interface GroundProps {
  cx?: number;
  cy?: number;
  rx: number;
  ry?: number;
}

/** The shadow under an object. */
export function Ground({ cx = 120, cy = 162, rx, ry = 11 }: GroundProps): ReactElement {
  const fill = useTheme().isDark ? GROUND_COLORS.dark : GROUND_COLORS.light;
  return <Ellipse cx={cx} cy={cy} rx={rx} ry={ry} fill={fill} />;
}

interface CirclesProps extends Omit<CircleProps, 'cx' | 'cy' | 'r'> {
  circles: readonly (readonly [x: number, y: number, radius: number])[];
}

export function Circles({ circles, ...paint }: CirclesProps): ReactElement {
  return (
    <G>
      {circles.map(([x, y, radius]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} {...paint} />
      ))}
    </G>
  );
}

interface Placement {
  x: number;
  y: number;
  scale?: number;
}

function formatTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Drop(placement: Placement): ReactElement {
  return (
    <Path
      d="M0 -12C4 -6 8 -2 8 3A8 8 0 0 1 -8 3C-8 -2 -4 -6 0 -12Z"
      fill={usePaint('water')}
      stroke={PALETTE.waterDeep}
      strokeOpacity={0.45}
      strokeWidth={0.8}
      transform={formatTransform(placement)}
    />
  );
}

export function Sparkle(placement: Placement): ReactElement {
  return (
    <Path
      d="M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z"
      fill={PALETTE.water}
      transform={formatTransform(placement)}
    />
  );
}

interface VapourProps extends Placement {
  color?: string;
  opacity?: number;
}

/** A wisp that rises from (`x`, `y`). */
export function Vapour({
  color = PALETTE.water,
  opacity,
  ...placement
}: VapourProps): ReactElement {
  return (
    <Stroke
      d="M0 0C-9 -9 -2 -15 2 -21C7 -28 3 -32 -1 -37C-4 -41 -3 -45 0 -48"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={4.5}
      transform={formatTransform(placement)}
    />
  );
}

interface ArrowBadgeProps extends Placement {
  direction: 'up' | 'down';
  color?: string;
}

export function ArrowBadge({
  direction,
  color = PALETTE.water,
  ...placement
}: ArrowBadgeProps): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={17} fill={color} />
      <Stroke
        d={direction === 'down' ? 'M0 -8V8M-7 1L0 8L7 1' : 'M0 8V-8M-7 -1L0 -8L7 -1'}
        stroke={PALETTE.ink}
        strokeWidth={3.4}
      />
    </G>
  );
}
