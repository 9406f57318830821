import { getProduct } from '@/domain/content/catalogue';
import { splitDose } from '@/domain/doses/splitDose';
import { buildTub } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { formatWorking } from './formatWorking';

const tub = buildTub();

test('shows the formula for one part of a split dose, with its rounding', () => {
  const dose = splitDose(getProduct(seedContent, 'alkalinity-up'), tub, 40);
  expect(formatWorking(dose, tub, 'metric')).toBe(
    '17 g × (1,500 ÷ 1,000 L) × (20 ÷ 10 ppm) = 51 g, rounded to 50 g',
  );
});

test('omits the change for a product without an effect', () => {
  const dose = {
    product: getProduct(seedContent, 'antifoam'),
    amount: 15,
    doseCount: 1,
    changePerDose: 0,
  };
  expect(formatWorking(dose, tub, 'imperial')).toBe('10 ml × (396.3 ÷ 264.2 US gal) = 15 ml');
});
