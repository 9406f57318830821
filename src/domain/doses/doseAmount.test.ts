import { getProduct } from '@/domain/content/catalogue';
import { buildTub } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { calculateAmount, roundAmount } from './doseAmount';

test.each([
  [0.01, 0.1],
  [3.24, 3.2],
  [3.25, 3.3],
  [4.94, 4.9],
  [5, 5],
  [7.4, 5],
  [7.5, 10],
  [37.49999999999999, 40],
])('rounds %d to %d', (exactAmount, expected) => {
  expect(roundAmount(exactAmount)).toBe(expected);
});

test('a product without an effect scales by volume alone', () => {
  expect(
    calculateAmount(getProduct(seedContent, 'line-cleaner'), buildTub({ volumeLitres: 1500 })),
  ).toBe(450);
});

test('filter cleaner scales by the soak water and not by the tub', () => {
  expect(
    calculateAmount(
      getProduct(seedContent, 'filter-cleaner'),
      buildTub({ volumeLitres: 5000, filterCount: 2 }),
    ),
  ).toBe(1000);
});
