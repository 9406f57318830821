import { seedContent } from '../../../dev/testing/seedContent';
import { groupProducts, searchProducts } from './searchProducts';

function searchProductIds(query: string) {
  return searchProducts(seedContent.products, query).map(({ id }) => id);
}

test.each([
  ['  ANTIFOAM ', 'antifoam'],
  ['anti foam', 'antifoam'],
  ['phup', 'ph-up'],
  ['scale and stain', 'scale-stain-control'],
  ['bicarb', 'alkalinity-up'],
  ['monopersulphate', 'non-chlorine-shock'],
])('"%s" finds only %s', (query, expectedId) => {
  expect(searchProductIds(query)).toEqual([expectedId]);
});

test('a blank query returns every product', () => {
  expect(searchProductIds('  ')).toHaveLength(seedContent.products.length);
});

test('an unknown word returns no product', () => {
  expect(searchProductIds('shampoo (')).toEqual([]);
});

test('grouping keeps every product', () => {
  const products = groupProducts(seedContent.products).flatMap((group) => group.products);
  expect(new Set(products)).toEqual(new Set(seedContent.products));
});

test('grouping omits empty groups', () => {
  const groups = groupProducts(searchProducts(seedContent.products, 'antifoam'));
  expect(groups.map(({ title }) => title)).toEqual(['Keep it clear']);
});
