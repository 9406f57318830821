import { createContext, use, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { GRADIENTS, PALETTE } from './palette';

export type PaintName = keyof typeof GRADIENTS | 'waterGlow';

const CanvasIdContext = createContext('');

/** Returns the `fill` value that refers to a gradient of the enclosing `Canvas`. */
export function usePaint(name: PaintName): string {
  return `url(#${use(CanvasIdContext)}-${name})`;
}

interface CanvasProps {
  /** The coordinate space of `children`. */
  viewBox: { width: number; height: number };
  height: number;
  children: ReactNode;
}

/** A decorative drawing that scales down when its parent is narrower than its own width. */
export function Canvas({ viewBox, height, children }: CanvasProps): ReactElement {
  const canvasId = useId();
  const width = (height * viewBox.width) / viewBox.height;
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}>
        <Defs>
          {Object.entries(GRADIENTS).map(([name, { direction, colors }]) => (
            <LinearGradient
              key={name}
              id={`${canvasId}-${name}`}
              x2={direction === 'horizontal' ? '100%' : '0%'}
              y2={direction === 'vertical' ? '100%' : '0%'}
            >
              {colors.map((color, index) => (
                <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          ))}
          <RadialGradient id={`${canvasId}-waterGlow`} cx="42%" cy="30%" r="72%">
            <Stop offset={0} stopColor={PALETTE.waterLight} />
            <Stop offset={0.62} stopColor={PALETTE.water} />
            <Stop offset={1} stopColor={PALETTE.waterDeep} />
          </RadialGradient>
        </Defs>
        <CanvasIdContext value={canvasId}>{children}</CanvasIdContext>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { maxWidth: '100%', pointerEvents: 'none' } });
