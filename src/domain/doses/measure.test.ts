import { getProduct } from '@/domain/content/catalogue';
import { seedContent } from '../../../dev/testing/seedContent';
import { formatEquivalents, formatMeasure } from './measure';

function createDose(productId: string, amount: number) {
  return { product: getProduct(seedContent, productId), amount };
}

test.each([
  ['ph-up', 10, 'about 1¾ teaspoons'],
  ['chlorine-granules', 3.6, 'about ¾ teaspoon'],
  ['chlorine-granules', 0.4, 'less than ¼ teaspoon'],
  ['clarifier', 30, '2 capfuls'],
  ['line-cleaner', 450, undefined],
])('%s %d is measured as %s', (productId, amount, expected) => {
  expect(formatMeasure(createDose(productId, amount))).toBe(expected);
});

test('imperial units add ounces', () => {
  expect(formatEquivalents(createDose('alkalinity-up', 50), 'imperial')).toBe(
    '1.8 oz · about 8¼ teaspoons',
  );
});
