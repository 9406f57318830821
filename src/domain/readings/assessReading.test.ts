import type { Parameter } from '@/domain/types';
import { seedContent } from '../../../dev/testing/seedContent';
import { assessReading } from './assessReading';

test.each<[Parameter, number, string]>([
  ['ph', 7.2, 'green'],
  ['ph', 7.8, 'green'],
  ['ph', 7.1, 'amber'],
  ['ph', 7, 'red'],
  ['totalAlkalinity', 72, 'amber'],
  ['totalAlkalinity', 71.9, 'red'],
  ['freeChlorine', 5.4, 'amber'],
  ['freeChlorine', 5.5, 'red'],
  ['freeChlorine', 0, 'red'],
])('%s %d is %s', (parameter, value, expectedStatus) => {
  expect(assessReading({ [parameter]: value }, parameter, seedContent).status).toBe(expectedStatus);
});

test.each([
  [4.4, 'green'],
  [4.5, 'amber'],
  [4.6, 'red'],
])('total chlorine %d over free chlorine 3.9 is %s', (totalChlorine, expectedStatus) => {
  expect(
    assessReading({ freeChlorine: 3.9, totalChlorine }, 'combinedChlorine', seedContent).status,
  ).toBe(expectedStatus);
});

test('total chlorine without free chlorine has no status', () => {
  expect(assessReading({ totalChlorine: 4 }, 'combinedChlorine', seedContent)).toBeUndefined();
});
