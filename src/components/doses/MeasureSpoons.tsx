import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, Ellipse, Line, Rect } from 'react-native-svg';
import { Row } from '@/components/ui';
import { ACCENT } from '@/theme/colors';

/** More spoons than this are quicker to read as a number. */
const MAX_SPOON_COUNT = 4;
const BOWL = { cx: 12, cy: 14, rx: 9.5, ry: 12 };

function Spoon({ fillRatio }: { fillRatio: number }): ReactElement {
  const clipId = useId();
  return (
    <Svg width={24} height={48}>
      <Defs>
        <ClipPath id={clipId}>
          <Ellipse {...BOWL} />
        </ClipPath>
      </Defs>
      <Rect
        y={BOWL.cy + BOWL.ry - 2 * BOWL.ry * fillRatio}
        width={24}
        height={28}
        fill={ACCENT.text}
        clipPath={`url(#${clipId})`}
      />
      <Ellipse {...BOWL} fill="none" stroke={ACCENT.text} strokeWidth={2} />
      <Line
        x1={12}
        y1={26}
        x2={12}
        y2={46}
        stroke={ACCENT.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Draws `count` teaspoons, the last one partly filled. */
export function MeasureSpoons({ count }: { count: number }): ReactElement | null {
  if (count === 0 || count > MAX_SPOON_COUNT) return null;
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: Math.ceil(count) }, (_, index) => (
        <Spoon key={index} fillRatio={Math.min(count - index, 1)} />
      ))}
    </Row>
  );
}
