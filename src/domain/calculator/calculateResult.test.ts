import { getProduct } from '@/domain/content/catalogue';
import { buildWaterState } from '../../../dev/testing/buildWaterState';
import { buildDose, buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { calculateResult } from './calculateResult';
import type { CalculatorForm } from './calculatorForm';
import type { AdjustableParameter, CalculatorResult } from './types';

const EMPTY_FORM = { currentValue: '', targetValue: '', change: '', ph: '' };

function calculateByReading(
  parameter: AdjustableParameter,
  form: Partial<CalculatorForm>,
  water = buildWaterState(),
) {
  return calculateResult({ mode: 'reading', parameter }, { ...EMPTY_FORM, ...form }, water);
}

function calculateByProduct(
  productId: string,
  form: Partial<CalculatorForm> = {},
  water = buildWaterState(),
) {
  const product = getProduct(seedContent, productId);
  return calculateResult({ mode: 'product', product }, { ...EMPTY_FORM, ...form }, water);
}

function summarizeResult(result: CalculatorResult) {
  if (result.type !== 'dose') return result.type === 'advice' ? result.title : result.type;
  const { product, amount, doseCount } = result.dose;
  return `${doseCount} × ${amount} ${product.doseUnit} ${product.id}`;
}

describe('by reading', () => {
  test.each<[string, AdjustableParameter, Partial<CalculatorForm>, string]>([
    [
      'a change above the cap is split',
      'totalAlkalinity',
      { currentValue: '60', targetValue: '100' },
      '2 × 50 g alkalinity-up',
    ],
    [
      'a decimal comma is accepted',
      'ph',
      { currentValue: ' 7,0 ', targetValue: '7.2' },
      '1 × 10 g ph-up',
    ],
    [
      'pH gets at most three doses',
      'ph',
      { currentValue: '8.8', targetValue: '7.5' },
      '3 × 10 g ph-down',
    ],
    [
      'acid lowers alkalinity by a tenth',
      'totalAlkalinity',
      { currentValue: '140', targetValue: '100', ph: '7.5' },
      '1 × 55 g alkalinity-down',
    ],
    [
      'acid is withheld below pH 7.5',
      'totalAlkalinity',
      { currentValue: '140', targetValue: '100', ph: '7.4' },
      'Run the jets and air first',
    ],
    [
      'acid is withheld without a pH',
      'totalAlkalinity',
      { currentValue: '140', targetValue: '100' },
      'incomplete',
    ],
    [
      'calcium is lowered by replacing water',
      'calciumHardness',
      { currentValue: '300', targetValue: '250' },
      'Replace 30% of the water',
    ],
    [
      'calcium cannot go below tap water',
      'calciumHardness',
      { currentValue: '300', targetValue: '80' },
      'That target is too low',
    ],
    [
      'high sanitizer has no product',
      'freeChlorine',
      { currentValue: '8', targetValue: '4' },
      'Let chlorine fall',
    ],
    [
      'sanitizer stops at 10 ppm',
      'freeChlorine',
      { currentValue: '4', targetValue: '20' },
      '1 × 15 g chlorine-granules',
    ],
    [
      'a reading on target needs nothing',
      'ph',
      { currentValue: '7.5', targetValue: '7.5' },
      'Nothing to add',
    ],
    ['text gives no dose', 'ph', { currentValue: 'abc', targetValue: '7.5' }, 'incomplete'],
    [
      'a value outside the accepted range gives no dose',
      'ph',
      { currentValue: '7', targetValue: '75' },
      'incomplete',
    ],
    [
      'a hidden invalid pH is ignored',
      'totalAlkalinity',
      { currentValue: '60', targetValue: '80', ph: 'abc' },
      '1 × 50 g alkalinity-up',
    ],
  ])('%s', (_, parameter, form, expected) => {
    expect(summarizeResult(calculateByReading(parameter, form))).toBe(expected);
  });

  test('each part of a split dose has its own reading change', () => {
    expect(
      calculateByReading('totalAlkalinity', { currentValue: '60', targetValue: '100' }),
    ).toMatchObject({ readingChanges: ['60 → 80 ppm', '80 → 100 ppm'] });
  });

  test('a limited change says how much it covers', () => {
    expect(calculateByReading('ph', { currentValue: '8.8', targetValue: '7.5' })).toMatchObject({
      cautions: [expect.stringContaining('first 0.6')],
    });
  });

  test('a target beyond the ideal range has a caution', () => {
    expect(
      calculateByReading('totalAlkalinity', { currentValue: '100', targetValue: '140' }),
    ).toMatchObject({ cautions: ['This ends at 140, above the ideal 80–120.'] });
  });

  test('a pH dose says to correct alkalinity first', () => {
    const water = buildWaterState({ currentTest: buildTest({ totalAlkalinity: 40 }) });
    expect(
      calculateByReading('ph', { currentValue: '7', targetValue: '7.2' }, water),
    ).toMatchObject({ cautions: [expect.stringContaining('alkalinity is low')] });
  });
});

describe('by product', () => {
  test.each<[string, string, Partial<CalculatorForm>, string]>([
    ['a change needs no current reading', 'calcium-up', { change: '20' }, '1 × 45 g calcium-up'],
    ['a product without an effect is dosed by volume', 'antifoam', {}, '1 × 15 ml antifoam'],
    ['a change of zero gives no dose', 'calcium-up', { change: '0' }, 'incomplete'],
    ['chlorine shock needs a reading', 'chlorine-shock', { change: '10' }, 'incomplete'],
    [
      'chlorine shock stops at 10 ppm',
      'chlorine-shock',
      { change: '10', currentValue: '2' },
      '1 × 20 g chlorine-shock',
    ],
    [
      'chlorine shock is withheld at 10 ppm',
      'chlorine-shock',
      { change: '5', currentValue: '10' },
      'Add no more',
    ],
    [
      'a product of the other sanitizer gets no dose',
      'bromine-granules',
      { change: '2' },
      'Not for this tub',
    ],
  ])('%s', (_, productId, form, expected) => {
    expect(summarizeResult(calculateByProduct(productId, form))).toBe(expected);
  });

  test('filter cleaner scales with the filter count and not the tub volume', () => {
    const water = buildWaterState({ tub: buildTub({ filterCount: 2, volumeLitres: 5000 }) });
    expect(summarizeResult(calculateByProduct('filter-cleaner', {}, water))).toBe(
      '1 × 1000 ml filter-cleaner',
    );
  });

  test.each(seedContent.products)('$id has a dose in a tub that may use it', (product) => {
    const water = buildWaterState({
      tub: buildTub({ sanitizer: product.sanitizer ?? 'chlorine' }),
    });
    const form = { change: '1', currentValue: '7', ph: '7.6' };
    expect(calculateByProduct(product.id, form, water).type).toBe('dose');
  });
});

describe.each([
  ['very high chlorine', buildWaterState({ currentTest: buildTest({ freeChlorine: 10 }) })],
  [
    'a bleached zero',
    buildWaterState({
      currentTest: buildTest({ freeChlorine: 0 }),
      doseRecords: [buildDose('chlorine-shock', { addedAt: getHoursAgo(1) })],
    }),
  ],
])('with %s', (_, water) => {
  test.each(['ph-up', 'ph-down', 'alkalinity-down', 'chlorine-shock', 'non-chlorine-shock'])(
    '%s is withheld',
    (productId) => {
      const form = { change: '0.2', currentValue: '7', ph: '7.6' };
      expect(calculateByProduct(productId, form, water).type).toBe('advice');
    },
  );

  test('alkalinity-up still has a dose', () => {
    expect(calculateByProduct('alkalinity-up', { change: '10' }, water).type).toBe('dose');
  });
});

test('sanitizer has a dose after a bleached zero, for when a diluted test confirms it', () => {
  const water = buildWaterState({
    currentTest: buildTest({ freeChlorine: 0 }),
    doseRecords: [buildDose('non-chlorine-shock', { addedAt: getHoursAgo(1) })],
  });
  expect(calculateByProduct('chlorine-granules', { change: '4' }, water).type).toBe('dose');
});
