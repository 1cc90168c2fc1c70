import type { TrainingCategory } from '@/api/schema';

export const TRAINING_CATEGORIES = [
  'company',
  'facility',
  'officer',
  'driver',
  'hazmat',
  'ems',
  'other',
] as const satisfies TrainingCategory[];

export function mapCategories<Value>(getValue: (category: TrainingCategory) => Value) {
  const entries = TRAINING_CATEGORIES.map((category) => [category, getValue(category)]);
  return Object.fromEntries(entries) as Record<TrainingCategory, Value>;
}

/** Returns 100 only when every target is met, and null when no target applies. */
export function calculateProgressPercent(progress: {
  creditedHours: number;
  targetHours: number;
}): number | null {
  const { creditedHours, targetHours } = progress;
  if (targetHours === 0) return null;
  if (creditedHours >= targetHours) return 100;
  return Math.min(99, Math.round((creditedHours / targetHours) * 100));
}

export function isGroupSelected(selectedIds: string[], groupIds: string[]): boolean {
  const selection = new Set(selectedIds);
  return groupIds.every((id) => selection.has(id));
}

/** Adds `groupIds` to `selectedIds`, or removes them when all of them are selected. */
export function toggleGroupSelection(selectedIds: string[], groupIds: string[]): string[] {
  const group = new Set(groupIds);
  const otherIds = selectedIds.filter((id) => !group.has(id));
  return isGroupSelected(selectedIds, groupIds) ? otherIds : [...otherIds, ...groupIds];
}
