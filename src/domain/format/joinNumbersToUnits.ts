const NUMBER_AND_UNIT_PATTERN =
  /([\d¼½¾]) (L|US gal|g|ml|oz|fl oz|ppm|min|h|°[CF]|teaspoons?|capfuls?)\b/g;
const NO_BREAK_SPACE = '\u00A0';

/** Replaces the spaces in "1,500 L" or "15 fl oz" so that a line never breaks inside them. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(NUMBER_AND_UNIT_PATTERN, (match) => match.replaceAll(' ', NO_BREAK_SPACE));
}
