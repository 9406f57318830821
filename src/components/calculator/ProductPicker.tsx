import { useState, type ReactElement } from 'react';
import { ProductIllustration } from '@/components/illustrations';
import { AppText, Badge, Column, ListGroup, ListRow, Sheet } from '@/components/ui';
import type { Product } from '@/domain/types';

interface ProductPickerProps {
  products: readonly Product[];
  selectedProduct: Product;
  onSelect: (productId: string) => void;
}

export function ProductPicker({
  products,
  selectedProduct,
  onSelect,
}: ProductPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectProduct(productId: string): void {
    setIsOpen(false);
    onSelect(productId);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<ProductIllustration kind={selectedProduct.kind} height={48} />}
          title={selectedProduct.name}
          trailing={
            <AppText variant="bodyStrong" color="accent">
              Change
            </AppText>
          }
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet title="Choose a product" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <Column>
          {products.map((product) => (
            <ListRow
              key={product.id}
              leading={<ProductIllustration kind={product.kind} height={44} />}
              title={product.name}
              trailing={
                product.id === selectedProduct.id && (
                  <Badge label="Selected" icon="checkmark" tone="accent" />
                )
              }
              onPress={() => selectProduct(product.id)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
