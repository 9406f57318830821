import { formatAmount, formatVolume } from './units';

test.each([
  [50, 'g', 'metric', '50 g'],
  [50, 'g', 'imperial', '50 g (1.8 oz)'],
  [3.2, 'g', 'imperial', '3.2 g (0.11 oz)'],
  [450, 'ml', 'imperial', '450 ml (15.2 fl oz)'],
])('formats %d %s in %s units as %s', (amount, unit, units, expected) => {
  expect(formatAmount(amount, unit, units)).toBe(expected);
});

test.each([
  ['metric', '1,500 L'],
  ['imperial', '396 US gal'],
])('formats 1500 litres in %s units as %s', (units, expected) => {
  expect(formatVolume(1500, units)).toBe(expected);
});
