import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { Product } from '@/domain/types';
import { Canvas, usePaint } from './Canvas';
import { PALETTE } from './palette';
import { PACKAGING } from './products/packaging';
import { Ground, PALE_OUTLINE, Stroke } from './shapes';

const PRODUCT_VIEW_BOX = { width: 120, height: 150 };

function ProductContainer({ kind }: Pick<Product, 'kind'>): ReactElement {
  const { container, labelColor, emblem } = PACKAGING[kind];
  const { label } = container;
  return (
    <G>
      <Ground cx={60} cy={138} rx={label.width / 2 + 14} ry={8} />
      {container.attachment && (
        <Stroke d={container.attachment} stroke={PALETTE.steel} strokeWidth={6} />
      )}
      <Path d={container.body} fill={usePaint('shell')} {...PALE_OUTLINE} />
      <Rect {...label} fill={labelColor} />
      <Rect
        {...label}
        x={label.x + label.width - 8}
        width={8}
        fill={PALETTE.ink}
        fillOpacity={0.14}
      />
      <Rect {...label} x={label.x + 4} width={3} fill={PALETTE.white} fillOpacity={0.22} />
      <Stroke
        d={emblem}
        stroke={PALETTE.white}
        strokeWidth={3.4}
        transform={`translate(60 ${label.y + label.height / 2})`}
      />
      <Path d={container.cap} fill={PALETTE.slateLight} />
      <Stroke d={container.capRidges} stroke={PALETTE.slate} strokeWidth={2} />
    </G>
  );
}

interface ProductIllustrationProps {
  kind: Product['kind'];
  height: number;
}

export function ProductIllustration({ kind, height }: ProductIllustrationProps): ReactElement {
  return (
    <Canvas viewBox={PRODUCT_VIEW_BOX} height={height}>
      <ProductContainer kind={kind} />
    </Canvas>
  );
}
