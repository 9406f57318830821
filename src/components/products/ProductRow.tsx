import type { ReactElement } from 'react';
import { ProductIllustration } from '@/components/illustrations';
import { IconBadge, ListRow } from '@/components/ui';
import type { Product } from '@/domain/types';

interface ProductRowProps {
  product: Product;
  isForThisTub: boolean;
  onPress: () => void;
}

export function ProductRow({ product, isForThisTub, onPress }: ProductRowProps): ReactElement {
  return (
    <ListRow
      leading={<ProductIllustration kind={product.kind} height={58} />}
      title={product.name}
      subtitle={isForThisTub ? getFirstSentence(product.purpose) : 'Not for this tub'}
      trailing={isForThisTub ? undefined : <IconBadge icon="ban" tone="amber" size={32} />}
      onPress={onPress}
    />
  );
}

function getFirstSentence(text: string): string {
  return text.replace(/\. .*/, '.');
}
