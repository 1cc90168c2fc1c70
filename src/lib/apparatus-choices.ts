import type { Apparatus } from '@/api/schema';
import { t } from '@/translations';

import { type ApparatusReference, formatUnitNumber, isActiveApparatus } from './apparatus';

const MAX_SUGGESTED_APPARATUS = 12;

/**
 * Returns the chips of an apparatus field: the referenced apparatus, the whole fleet if it is
 * small, and every selected id, so that each can be deselected even after its record is deleted.
 */
export function listApparatusChoices(
  fleet: Apparatus[],
  references: ApparatusReference[],
  selectedIds: string[],
) {
  const activeFleet = fleet.filter(isActiveApparatus);
  const suggested = activeFleet.length <= MAX_SUGGESTED_APPARATUS ? activeFleet : [];
  const ids = new Set([...[...references, ...suggested].map(({ id }) => id), ...selectedIds]);

  function getLabel(id: string): string {
    const current = fleet.find((apparatus) => apparatus.id === id);
    if (current) return current.unitNumber;
    const reference = references.find((apparatus) => apparatus.id === id);
    if (!reference) return t('apparatus.unknown');
    // A report's reference has no `removedAt`, but only a removal frees a number.
    const { unitNumber } = reference;
    return fleet.some((apparatus) => apparatus.unitNumber === unitNumber)
      ? t('apparatus.removedUnitNumber', { unitNumber })
      : formatUnitNumber(reference);
  }

  return [...ids].map((id) => ({ id, label: getLabel(id) }));
}
