import { parseNumberInput } from './parseNumberInput';

test.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  [' 7.5 ', 7.5],
  ['7.', 7],
  ['.5', 0.5],
  ['1,500', 1500],
  ['1.500', 1500],
  ['1 500', 1500],
  ['1,500.5', 1500.5],
  ['1.25', 1.3],
  ['1.15', 1.2],
  ['0.500', 0.5],
  ['0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each(['', '  '])('parses "%s" as not tested', (text) => {
  expect(parseNumberInput(text)).toBeUndefined();
});

test.each(['7.5.1', 'abc', '-1', '1e3', '.', '7 5', '1.500.5'])('parses "%s" as NaN', (text) => {
  expect(parseNumberInput(text)).toBeNaN();
});
