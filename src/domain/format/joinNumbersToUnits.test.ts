import { joinNumbersToUnits } from './joinNumbersToUnits';

test.each([
  ['all 396 US gal of water', 'all 396\u00A0US\u00A0gal of water'],
  ['about 6¾ teaspoons', 'about 6¾\u00A0teaspoons'],
  ['wait 1 h 30 min', 'wait 1\u00A0h 30\u00A0min'],
])('joins each number in "%s" to its unit', (text, expected) => {
  expect(joinNumbersToUnits(text)).toBe(expected);
});

test('leaves a word that only starts like a unit', () => {
  expect(joinNumbersToUnits('5 guests')).toBe('5 guests');
});
