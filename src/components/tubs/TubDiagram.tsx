import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { getDimensionLabel, type TubShape } from '@/domain/tubs/estimateVolume';
import { ACCENT } from '@/theme/colors';
import { FONTS } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const HEIGHT = 136;

/** The outer and inner outlines seen from above. A radius of half the side draws a circle. */
const OUTLINES = {
  rectangular: {
    shell: { x: 2, y: 2, width: 134, height: 112, rx: 20 },
    water: { x: 13, y: 13, width: 112, height: 90, rx: 11 },
  },
  round: {
    shell: { x: 13, y: 2, width: 112, height: 112, rx: 56 },
    water: { x: 24, y: 13, width: 90, height: 90, rx: 45 },
  },
};

interface ArrowProps {
  x: number;
  y: number;
  length: number;
  isVertical?: boolean;
}

/** A double-headed arrow that starts at (`x`, `y`) and runs right or down. */
function Arrow({ x, y, length, isVertical = false }: ArrowProps): ReactElement {
  return (
    <Path
      d={`M0 0H${length}M5 -4L0 0L5 4M${length - 5} -4L${length} 0L${length - 5} 4`}
      transform={`translate(${x} ${y}) rotate(${isVertical ? 90 : 0})`}
      fill="none"
      stroke={ACCENT.text}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Shows where to measure, from above and in cross-section. */
export function TubDiagram({ shape }: { shape: TubShape }): ReactElement {
  const theme = useTheme();
  const { shell, water } = OUTLINES[shape];
  return (
    <View
      accessible
      role="img"
      aria-label="The tub from above and from the side. Each measurement runs across the water only."
    >
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 300 ${HEIGHT}`}>
        <Rect {...shell} fill={theme.track} />
        <Rect {...water} fill={ACCENT.fill} />
        <Rect x={152} y={14} width={146} height={100} rx={14} fill={theme.track} />
        <Rect x={163} y={12} width={124} height={20} fill={theme.card} />
        <Path
          d="M163 28H287V60Q287 66 281 66H268Q262 66 262 72V97Q262 103 256 103H194Q188 103 188 97V72Q188 66 182 66H169Q163 66 163 60Z"
          fill={ACCENT.fill}
        />
        <Path d="M191 85H260" stroke={ACCENT.secondaryText} strokeDasharray="3 4" />
        <Arrow x={200} y={31} length={52} isVertical />
        <G fontFamily={FONTS.semibold} fontSize={12} fill={ACCENT.text}>
          {shape === 'round' ? (
            <Arrow x={27} y={58} length={84} />
          ) : (
            <>
              <Arrow x={16} y={40} length={106} />
              <Arrow x={102} y={16} length={84} isVertical />
              <Text x={95} y={82} textAnchor="end">
                {getDimensionLabel('width', shape)}
              </Text>
            </>
          )}
          <Text x={shape === 'round' ? 69 : 56} y={shape === 'round' ? 51 : 33} textAnchor="middle">
            {getDimensionLabel('length', shape)}
          </Text>
          <Text x={208} y={48}>
            Average
          </Text>
          <Text x={208} y={62}>
            depth
          </Text>
        </G>
        <G fontFamily={FONTS.regular} fontSize={12} fill={theme.secondaryText} textAnchor="middle">
          <Text x={69} y={132}>
            From above
          </Text>
          <Text x={225} y={132}>
            From the side
          </Text>
        </G>
      </Svg>
    </View>
  );
}
