const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/**
 * Reads a non-negative number with at most two decimal places, or returns undefined. It accepts a
 * decimal comma, the only separator on some keypads.
 */
export function parseDecimal(text: string): number | undefined {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined;
}
