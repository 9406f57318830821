const GROUPED_PATTERN = /^([1-9]\d{0,2})([.,\s])(\d{3})(?:(?!\2)[.,](\d*))?$/;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

function roundDigitsToTenth(integerDigits: string, fractionDigits = ''): number {
  // Shifting the decimal point in the string keeps 1.15 from rounding down as 1.1499….
  return Math.round(Number(`0${integerDigits}.${fractionDigits}e1`)) / 10;
}

/**
 * Parses typed text to one decimal place. Returns undefined for empty text and NaN for text that
 * is not a non-negative number. A separator before exactly three digits groups thousands.
 */
export function parseNumberInput(text: string): number | undefined {
  const trimmed = text.trim();
  if (trimmed === '') return undefined;

  const grouped = GROUPED_PATTERN.exec(trimmed);
  if (grouped) return roundDigitsToTenth(`${grouped[1]}${grouped[3]}`, grouped[4]);

  const decimal = DECIMAL_PATTERN.exec(trimmed);
  if (!decimal || !/\d/.test(trimmed)) return NaN;
  return roundDigitsToTenth(decimal[1] ?? '', decimal[2]);
}

/** True for the start of ".5", which is not yet a number and should show no error while typing. */
export function isLoneSeparator(text: string): boolean {
  return /^\s*[.,]$/.test(text);
}
