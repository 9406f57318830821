import { NOW } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import {
  createFormValues,
  createWaterTestSchema,
  listReadingFields,
  parseFormValues,
} from './waterTestForm';

const schema = createWaterTestSchema(seedContent, () => NOW);

test.each([
  [{ ph: '7.5.1' }, 'pH must be a number, like 7.2'],
  [{ totalAlkalinity: '-1' }, 'Alkalinity must be a number, like 80'],
  [{ ph: '75' }, 'pH must be 6.0–9.0'],
  [{ calciumHardness: '1,500' }, 'Calcium must be 0–1000 ppm'],
  [{ bromine: '20.1' }, 'Bromine must be 0–20 ppm'],
  [{ freeChlorine: '4', totalChlorine: '3' }, "Total chlorine can't be lower than free chlorine"],
  [{ notes: 'x'.repeat(2001) }, 'Notes can be up to 2,000 characters'],
  [{ testedAt: new Date(NOW.getTime() + 1) }, "The time of the test can't be in the future"],
])('invalid form %# is refused with a message that names the field', (values, expectedMessage) => {
  expect(() => schema.validateSync({ ...createFormValues(), ...values })).toThrow(expectedMessage);
});

test('zero is a reading and an empty field is not tested', () => {
  const form = schema.validateSync({ ...createFormValues(), freeChlorine: '0', ph: ' ' });
  expect(parseFormValues(form, NOW)).toEqual({ freeChlorine: 0, testedAt: NOW.toISOString() });
});

test('a bromine tub has no chlorine fields', () => {
  expect(listReadingFields('bromine')).toEqual([
    'totalAlkalinity',
    'ph',
    'bromine',
    'calciumHardness',
  ]);
});

test('a test from before a sanitizer switch keeps its fields', () => {
  expect(listReadingFields('bromine', { freeChlorine: 3 })).toContain('freeChlorine');
});
