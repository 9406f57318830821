import { buildTub } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { getProduct } from '../content/catalogue';
import { describeDosedWater, describeEffect } from './describeProduct';

const tub = buildTub({ filterCount: 2 });

test.each([
  ['alkalinity-up', 25, 'Raises alkalinity by about 10 ppm.'],
  ['ph-down', 10, 'Lowers pH by about 0.3.'],
  ['antifoam', 15, undefined],
])('the effect of %s at amount %d is %j', (productId, amount, expected) => {
  expect(describeEffect({ product: getProduct(seedContent, productId), amount }, tub)).toBe(
    expected,
  );
});

test('filter cleaner is dosed for the soak water', () => {
  expect(describeDosedWater(getProduct(seedContent, 'filter-cleaner'), tub, 'metric')).toBe(
    'For 20 L of soak water',
  );
});
