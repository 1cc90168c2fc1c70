import { z } from 'zod';

import type {
  Apparatus,
  EquipmentCheck,
  EquipmentCheckDetail,
  EquipmentCheckResult,
  EquipmentItem,
} from '@/api/schema';
import { t } from '@/translations';

import type { Tone } from './theme';
import { createOptionalParsedSchema, longTextSchema } from './validation';

export const CHECK_RESULTS = [
  'ok',
  'missing',
  'defective',
] as const satisfies EquipmentCheckResult[];

export const CHECK_RESULT_TONES: Record<EquipmentCheckResult, Tone> = {
  ok: 'success',
  missing: 'warning',
  defective: 'danger',
};

const ODOMETER_PATTERN = /^(\d{1,9}|\d{1,3}(,\d{3}){1,2})$/;

export interface CheckEntry {
  result: EquipmentCheckResult;
  note: string;
}

/** The entries of an unfinished check, by item id. */
export type CheckEntries = Partial<Record<string, CheckEntry>>;

function parseOdometer(text: string): number | undefined {
  return ODOMETER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : undefined;
}

export const checkFormSchema = z.object({
  odometer: createOptionalParsedSchema(parseOdometer, t('apparatus.check.invalidOdometer')),
  notes: longTextSchema,
});

export type CheckFormInput = z.input<typeof checkFormSchema>;

/** Returns the results of the marked items that are still in `equipment`, with their counts. */
export function buildCheckResults(equipment: EquipmentItem[], entries: CheckEntries) {
  const items = equipment.flatMap(({ id, name, serial }) => {
    const entry = entries[id];
    if (!entry) return [];
    // The draft keeps a note after a change to `ok`, in case that change was accidental.
    const note = entry.result === 'ok' ? '' : entry.note.trim();
    return [{ itemId: id, name, serial, result: entry.result, note }];
  });
  const countItems = (result: EquipmentCheckResult) =>
    items.filter((item) => item.result === result).length;

  return {
    items,
    okCount: countItems('ok'),
    missingCount: countItems('missing'),
    defectiveCount: countItems('defective'),
  };
}

/** `history` is newest first. */
export function findLatestOdometer(history: EquipmentCheck[] = []): number | null {
  return history.find(({ odometer }) => odometer !== null)?.odometer ?? null;
}

/** `checks` is oldest first. `history` can already contain one whose response was lost. */
export function prependChecks(history: EquipmentCheck[], checks: EquipmentCheck[]) {
  const added = checks.filter((check) => !history.some(({ id }) => id === check.id));
  return [...added.reverse(), ...history];
}

export function applyChecksToFleet(fleet: Apparatus[], checks: EquipmentCheck[]): Apparatus[] {
  return fleet.map((apparatus) => {
    const check = checks.findLast(({ apparatusId }) => apparatusId === apparatus.id);
    return check ? { ...apparatus, lastCheckedAt: check.checkedAt, isCheckDue: false } : apparatus;
  });
}

export function applyChecksToItems(
  equipment: EquipmentItem[],
  checks: EquipmentCheckDetail[],
): EquipmentItem[] {
  return equipment.map((item) => {
    const check = checks.findLast(({ items }) => items.some(({ itemId }) => itemId === item.id));
    return check ? { ...item, lastCheckedAt: check.checkedAt } : item;
  });
}
