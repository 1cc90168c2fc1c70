import { z } from 'zod';

import type { NfpaSpecialHazard, PrePlanContent } from '@/api/schema';
import { t } from '@/translations';

import { pickChangedFields } from './changed-fields';
import { buildPhoneUrl } from './members';
import { longTextSchema, shortTextSchema } from './validation';

export const NFPA_CATEGORIES = ['health', 'flammability', 'instability'] as const;
export const NFPA_DEGREES = ['0', '1', '2', '3', '4'] as const;
export const NFPA_SPECIAL_HAZARDS = [
  'water_reactive',
  'oxidizer',
  'simple_asphyxiant',
] as const satisfies NfpaSpecialHazard[];

export const prePlanFormSchema = z
  .object({
    hazards: longTextSchema,
    hydrantNote: shortTextSchema,
    accessNotes: longTextSchema,
    contactRole: shortTextSchema,
    contactPhone: shortTextSchema.refine(
      (phone) => phone === '' || buildPhoneUrl(phone) !== undefined,
      t('prePlans.form.invalidPhone'),
    ),
    nfpaRating: z
      .object({
        health: z.number(),
        flammability: z.number(),
        instability: z.number(),
        specialHazards: z.array(z.enum(NFPA_SPECIAL_HAZARDS)),
      })
      .nullable(),
    floorPlanKey: z.string().nullable(),
  })
  .transform(({ contactPhone, ...fields }): PrePlanContent => ({
    ...fields,
    contactPhone: contactPhone || null,
  }));

export type PrePlanFormValues = z.input<typeof prePlanFormSchema>;
export type PrePlanField = keyof PrePlanFormValues;

export function buildPrePlanFormValues(prePlan: PrePlanContent | null): PrePlanFormValues {
  return {
    hazards: prePlan?.hazards ?? '',
    hydrantNote: prePlan?.hydrantNote ?? '',
    accessNotes: prePlan?.accessNotes ?? '',
    contactRole: prePlan?.contactRole ?? '',
    contactPhone: prePlan?.contactPhone ?? '',
    nfpaRating: prePlan?.nfpaRating ?? null,
    floorPlanKey: prePlan?.floorPlanKey ?? null,
  };
}

/**
 * Merges the form's edits of `base` into `latest`, which another editor saved. A field that both
 * changed keeps the form's value and is listed in `conflictingFields`.
 */
export function mergePrePlanEdits(
  base: PrePlanContent | null,
  edited: PrePlanFormValues,
  latest: PrePlanContent | null,
) {
  if (!latest) {
    // The deletion removed the reference to the image, which only its uploader can attach again.
    const floorPlanKey = edited.floorPlanKey === base?.floorPlanKey ? null : edited.floorPlanKey;
    return { values: { ...edited, floorPlanKey }, conflictingFields: [] };
  }

  const baseValues = buildPrePlanFormValues(base);
  const latestValues = buildPrePlanFormValues(latest);
  const values = { ...latestValues, ...pickChangedFields(baseValues, edited) };
  const otherChanges = pickChangedFields(baseValues, latestValues);
  const unsavedFields = Object.keys(pickChangedFields(latestValues, values)) as PrePlanField[];
  return { values, conflictingFields: unsavedFields.filter((field) => field in otherChanges) };
}
