import type { Incident, NfpaRating, PrePlan, PrePlanSummary } from '@/api/schema';
import { t } from '@/translations';

import { toEpochMs } from './instants';
import { NFPA_CATEGORIES, NFPA_DEGREES } from './pre-plan-form';

/** Orders pre-plans by storage priority: those of `stationId`, then the latest updates. */
export function sortByStoragePriority(prePlans: PrePlan[], stationId: string | null): PrePlan[] {
  return prePlans
    .map((prePlan) => ({
      prePlan,
      stationRank: stationId !== null && prePlan.occupancy.stationId === stationId ? 0 : 1,
      updatedAtMs: toEpochMs(prePlan.updatedAt),
    }))
    .sort(
      (first, second) =>
        first.stationRank - second.stationRank || second.updatedAtMs - first.updatedAtMs,
    )
    .map(({ prePlan }) => prePlan);
}

export function summarizePrePlan({
  occupancyId,
  occupancy,
  hazards,
  hydrantNote,
  nfpaRating,
}: PrePlan): PrePlanSummary {
  const { name, address } = occupancy;
  return { occupancyId, name, address, hasPrePlan: true, hazards, hydrantNote, nfpaRating };
}

/** Returns the pre-plan of the linked occupancy, then the others in its building. */
export function listIncidentPrePlans(prePlans: PrePlan[], incident: Incident): PrePlan[] {
  const linked = prePlans.find(({ occupancyId }) => occupancyId === incident.occupancyId);
  const { buildingKey } = linked ?? incident;
  const others = prePlans.filter(
    (other) => other !== linked && buildingKey !== '' && other.buildingKey === buildingKey,
  );
  return linked ? [linked, ...others] : others;
}

export function describeNfpaDegree(degree: number): string {
  return t(`prePlans.nfpa.degrees.${String(degree) as (typeof NFPA_DEGREES)[number]}`);
}

export function describeNfpaRating(rating: NfpaRating): string {
  return [
    ...NFPA_CATEGORIES.map(
      (category) => `${t(`prePlans.nfpa.categories.${category}`)} ${rating[category]}`,
    ),
    ...rating.specialHazards.map((hazard) => t(`prePlans.nfpa.specialHazards.${hazard}`)),
  ].join(', ');
}

/** Returns the leading items up to and including the one whose size reaches `limitBytes`. */
export function takeWithinLimit<Item>(
  items: Item[],
  limitBytes: number,
  getSizeBytes: (item: Item) => number,
) {
  const retained: Item[] = [];
  let sizeBytes = 0;
  for (const item of items) {
    if (sizeBytes >= limitBytes) break;
    retained.push(item);
    sizeBytes += getSizeBytes(item);
  }
  return { retained, sizeBytes, isTruncated: retained.length < items.length };
}
