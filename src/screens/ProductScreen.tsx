import type { ReactElement } from 'react';
import { ProductIllustration } from '@/components/illustrations';
import { ProductDoseCard } from '@/components/products/ProductDoseCard';
import {
  AppText,
  Card,
  Column,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  StackHeader,
  StateView,
} from '@/components/ui';
import { findProduct, isProductForSanitizer } from '@/domain/content/catalogue';
import { describeWrongSanitizer } from '@/domain/products/describeProduct';
import { useTailoringContext } from '@/hooks/useActiveTub';
import type { ScreenProps } from '@/navigation/routes';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>): ReactElement {
  const { tub, units, content } = useTailoringContext();
  const product = findProduct(content, route.params.productId);

  if (!product) {
    return (
      <Screen header={<StackHeader title="Product" />}>
        <StateView
          icon="flask-outline"
          title="This product is no longer listed"
          message="There may be another that does the same job."
          action={{ label: 'See all products', onPress: () => navigation.popTo('Products') }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader title={product.name} subtitle={tub.name} />}>
      <Card>
        <Row gap="lg">
          <ProductIllustration kind={product.kind} height={116} />
          <Column fill gap="xs">
            <AppText variant="overline" color="secondary">
              What it does
            </AppText>
            <AppText variant="bodyMedium">{product.purpose}</AppText>
          </Column>
        </Row>
      </Card>
      {isProductForSanitizer(product, tub.sanitizer) ? (
        <ProductDoseCard
          product={product}
          tub={tub}
          units={units}
          onOpenCalculator={() => navigation.navigate('DoseCalculator', { productId: product.id })}
        />
      ) : (
        <Notice
          tone="amber"
          icon="ban"
          title="Not for this tub"
          message={describeWrongSanitizer(product, tub.sanitizer)}
        />
      )}
      <ListGroup>
        <ListRow icon="flask-outline" title="Ingredient" subtitle={product.ingredient} />
        <ListRow icon="water-outline" title="How to use it" subtitle={product.usage} />
        <ListRow icon="warning-outline" tone="amber" title="Safety" subtitle={product.safety} />
      </ListGroup>
      <Notice
        isPlain
        icon="pricetag-outline"
        message="Brands differ in strength. Where your label says something different, follow the label."
      />
    </Screen>
  );
}
