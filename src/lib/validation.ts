/** Field rules that forms share. The limits are the server's. */

import { z } from 'zod';

import { t } from '@/translations';

import { parseCoordinates } from './coordinates';
import { parseMoney } from './money';
import { countCharacters } from './text';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 50_000;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, t('forms.tooLong', { maxLength }));
}

/** Parses optional text with `parse`, which returns undefined for bad input. Blank gives null. */
export function createOptionalParsedSchema<Value>(
  parse: (text: string) => Value | undefined,
  message: string,
) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parse(text) !== undefined, message)
    .transform((text) => parse(text) ?? null);
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const optionalTextSchema = shortTextSchema.transform((text) => text || null);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);
export const emailSchema = z.string().trim().regex(z.regexes.unicodeEmail, t('forms.invalidEmail'));
export const moneySchema = createOptionalParsedSchema(parseMoney, t('forms.invalidMoney'));
export const coordinatesSchema = createOptionalParsedSchema(
  parseCoordinates,
  t('forms.invalidCoordinates'),
);
