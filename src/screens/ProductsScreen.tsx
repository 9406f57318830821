import { Fragment, useState, type ReactElement } from 'react';
import { ProductRow } from '@/components/products/ProductRow';
import { SearchField } from '@/components/products/SearchField';
import { ListGroup, Notice, Screen, SectionCaption, StackHeader, StateView } from '@/components/ui';
import { isProductForSanitizer } from '@/domain/content/catalogue';
import { groupProducts, searchProducts } from '@/domain/products/searchProducts';
import { describeTub } from '@/domain/tubs/describeTub';
import { useTailoringContext } from '@/hooks/useActiveTub';
import type { ScreenProps } from '@/navigation/routes';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>): ReactElement {
  const { tub, units, content } = useTailoringContext();
  const [query, setQuery] = useState('');
  const groups = groupProducts(searchProducts(content.products, query));

  return (
    <Screen
      header={
        <>
          <StackHeader title="Products" subtitle={describeTub(tub, units)} />
          <SearchField query={query} onChange={setQuery} />
        </>
      }
    >
      {groups.map(({ title, products }) => (
        <Fragment key={title}>
          <SectionCaption>{title}</SectionCaption>
          <ListGroup>
            {products.map((product) => (
              <ProductRow
                key={product.id}
                product={product}
                isForThisTub={isProductForSanitizer(product, tub.sanitizer)}
                onPress={() => navigation.navigate('Product', { productId: product.id })}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {groups.length > 0 ? (
        <Notice isPlain message="Any brand will do. Match the ingredient on its label." />
      ) : (
        <StateView
          icon="search"
          title="No products found"
          message="Brand names aren't listed, so try the ingredient on your label."
          action={{ label: 'Show all products', onPress: () => setQuery('') }}
        />
      )}
    </Screen>
  );
}
