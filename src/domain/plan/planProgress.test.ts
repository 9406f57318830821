import { isUrgentStep } from './planProgress';

test.each([
  ['freeChlorine', 0.9, true],
  ['freeChlorine', 1, false],
  ['bromine', 0, true],
  ['totalAlkalinity', 0, false],
])('isUrgentStep for %s from %d is %s', (parameter, fromValue, expected) => {
  expect(isUrgentStep({ parameter, fromValue })).toBe(expected);
});
