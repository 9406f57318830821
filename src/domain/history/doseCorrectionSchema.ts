import { object, string } from 'yup';
import { formatNumber } from '@/domain/format/numbers';
import { parseNumberInput } from '@/domain/format/parseNumberInput';

/** The bounds of `DoseRecord.amount` at one decimal place. */
const MIN_AMOUNT = 0.1;
const MAX_AMOUNT = 100_000;

function findAmountError(text: string): string | undefined {
  const amount = parseNumberInput(text);
  if (amount === undefined) return 'Enter the amount that you added';
  if (Number.isNaN(amount)) return 'Amount must be a number, such as 25 or 3.5';
  if (amount < MIN_AMOUNT) return `Amount must be at least ${MIN_AMOUNT}`;
  if (amount > MAX_AMOUNT) return `Amount must be at most ${formatNumber(MAX_AMOUNT)}`;
  return undefined;
}

export const doseCorrectionSchema = object({
  amount: string()
    .defined()
    .test((text, context) => {
      const message = findAmountError(text);
      return message === undefined || context.createError({ message });
    }),
});
