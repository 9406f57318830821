import { doseCorrectionSchema } from './doseCorrectionSchema';

describe('doseCorrectionSchema', () => {
  it.each(['25', '3,5', ' 0.1 ', '1,500'])('accepts %j', (amount) => {
    expect(doseCorrectionSchema.isValidSync({ amount })).toBe(true);
  });

  it.each([
    ['', 'Enter the amount that you added'],
    ['2 spoons', 'Amount must be a number, such as 25 or 3.5'],
    ['0', 'Amount must be at least 0.1'],
    ['100001', 'Amount must be at most 100,000'],
  ])('refuses %j and names the cause', (amount, expectedMessage) => {
    expect(() => doseCorrectionSchema.validateSync({ amount })).toThrow(expectedMessage);
  });
});
