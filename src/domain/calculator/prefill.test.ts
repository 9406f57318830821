import { getProduct } from '@/domain/content/catalogue';
import { buildWaterState } from '../../../dev/testing/buildWaterState';
import { buildDose, buildTest, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { createDefaultForm } from './calculatorForm';
import { describePrefill } from './describePrefill';
import { getInitialSelection } from './subjects';

const currentTest = buildTest({
  totalAlkalinity: 110,
  ph: 7,
  freeChlorine: 2,
  testedAt: getHoursAgo(2),
});
const water = buildWaterState({ currentTest });

describe('initial selection', () => {
  test('is the first reading that is out of range', () => {
    expect(getInitialSelection({}, water)).toMatchObject({ mode: 'reading', parameter: 'ph' });
  });

  test('is the requested parameter', () => {
    expect(getInitialSelection({ parameter: 'calciumHardness' }, water).parameter).toBe(
      'calciumHardness',
    );
  });

  test('is the requested product', () => {
    expect(getInitialSelection({ productId: 'clarifier' }, water)).toMatchObject({
      mode: 'product',
      productId: 'clarifier',
    });
  });

  test('is chlorine shock for combined chlorine', () => {
    expect(getInitialSelection({ parameter: 'combinedChlorine' }, water)).toMatchObject({
      mode: 'product',
      productId: 'chlorine-shock',
    });
  });

  test('ignores a parameter of the other sanitizer', () => {
    expect(getInitialSelection({ parameter: 'bromine' }, water).parameter).toBe('ph');
  });
});

describe('default form', () => {
  test('aims a low reading at the middle of its range', () => {
    expect(createDefaultForm({ mode: 'reading', parameter: 'ph' }, water)).toMatchObject({
      currentValue: '7.0',
      targetValue: '7.5',
    });
  });

  test('keeps an ideal reading as its target', () => {
    expect(
      createDefaultForm({ mode: 'reading', parameter: 'totalAlkalinity' }, water).targetValue,
    ).toBe('110');
  });

  test('aims chlorine shock at 10 ppm', () => {
    const product = getProduct(seedContent, 'chlorine-shock');
    expect(createDefaultForm({ mode: 'product', product }, water).change).toBe('8.0');
  });

  test('starts chlorine shock from the reading plus the chlorine added since', () => {
    const product = getProduct(seedContent, 'chlorine-shock');
    const doseRecords = [buildDose('chlorine-granules', { amount: 5.4 })];
    expect(
      createDefaultForm({ mode: 'product', product }, { ...water, doseRecords }),
    ).toMatchObject({ currentValue: '4.0', change: '6.0' });
  });
});

describe('prefill description', () => {
  test('gives the time of the test', () => {
    expect(describePrefill('ph', water)).toEqual({
      message: 'Latest test: 7.0 · Today, 16:00',
      isOutdated: false,
    });
  });

  test('is outdated after 24 hours', () => {
    const oldTest = { ...currentTest, testedAt: getHoursAgo(24) };
    expect(describePrefill('ph', { ...water, currentTest: oldTest })?.isOutdated).toBe(true);
  });

  test('is outdated after a dose that changes the reading', () => {
    expect(describePrefill('ph', { ...water, doseRecords: [buildDose('ph-up')] })?.isOutdated).toBe(
      true,
    );
  });
});
