export type DecimalSeparator = '.' | ',';

/** Matched after NFKC, which turns ℃ into °C and ￥ into ¥. */
const UNIT_PREFIX = /^(ph|¥|jpy)/i;
const UNIT_SUFFIX = /(円|日[元圓圆幣]|엔|yen(es)?|jpy|¥|°c?|度|도|l\/(min|分))$/i;

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its grouping separator, and the decimal separator with its digits. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a number as people type it. Returns null for blank text and NaN for anything invalid.
 *
 * One separator before exactly three digits, as in "1,730", is a decimal separator when it is in
 * `decimalSeparators` and a grouping separator otherwise. The default suits values below 1000.
 */
export function parseDecimalInput(
  text: string,
  decimalSeparators: readonly DecimalSeparator[] = ['.', ','],
): number | null {
  if (text.trim() === '') return null;

  const digits = text
    .normalize('NFKC')
    // Japanese and Chinese keyboards give these for the period and comma keys.
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .trim()
    .replace(UNIT_PREFIX, '')
    .replace(UNIT_SUFFIX, '')
    .trim();

  const isPlain = PLAIN_NUMBER.test(digits);
  const [, integerPart, , fractionPart = ''] = GROUPED_NUMBER.exec(digits) ?? [];
  const hasDecimalSeparator = decimalSeparators.some((separator) => digits.includes(separator));

  if (integerPart !== undefined && !(isPlain && hasDecimalSeparator)) {
    return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  }
  return isPlain ? Number(digits.replace(',', '.')) : NaN;
}

/** The inverse of parseDecimalInput. It writes no grouping separator, so nothing is ambiguous. */
export function formatDecimalInput(
  value: number | null,
  decimalSeparator: DecimalSeparator,
): string {
  if (value === null) return '';
  // String() uses exponent notation below 1e-6, which parseDecimalInput rejects.
  const text = String(value).includes('e') ? value.toFixed(20) : String(value);
  return text.replace('.', decimalSeparator);
}
