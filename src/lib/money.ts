import { parseDecimal } from './decimals';

const MONEY_LIMIT = 1e12;

const GROUPED_AMOUNT = /^[1-9]\d{0,2}(,\d{3})+(\.\d{0,2})?$/;

/** Reads `1500`, `$1,500.50` or `1500,50`. Returns undefined for any other text. */
export function parseMoney(text: string): number | undefined {
  const digits = text.replace(/[$\s]/g, '');
  const amount = parseDecimal(GROUPED_AMOUNT.test(digits) ? digits.replaceAll(',', '') : digits);
  return amount !== undefined && amount < MONEY_LIMIT ? amount : undefined;
}

/** Returns the text that a money field starts with. */
export function formatMoneyInput(amount: number | null): string {
  if (amount === null) return '';
  return Number.isInteger(amount) ? String(amount) : amount.toFixed(2);
}

export function formatMoney(amount: number): string {
  return amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}
