import { z } from 'zod';

import { t } from '@/translations';

import { APPARATUS_STATUSES } from './apparatus';
import { createResponseTimesRefinement, TIME_FIELDS } from './response-times';
import { longTextSchema, moneySchema, optionalTextSchema, shortTextSchema } from './validation';

export const apparatusFormSchema = z.object({
  unitNumber: shortTextSchema.min(1, t('apparatus.form.unitNumberRequired')),
  kind: shortTextSchema.min(1, t('apparatus.form.kindRequired')),
  status: z.enum(APPARATUS_STATUSES),
  stationId: z.string().nullable(),
  vin: optionalTextSchema,
});

export const equipmentItemFormSchema = z.object({
  name: shortTextSchema.min(1, t('apparatus.equipment.nameRequired')),
  serial: optionalTextSchema,
});

export function createMaintenanceFormSchema(today: string) {
  return z.object({
    date: z.string().refine((date) => date <= today, t('errors.fields.in_future')),
    description: longTextSchema.min(1, t('apparatus.maintenance.descriptionRequired')),
    cost: z
      .string()
      .refine((text) => !/^[$\s]*-/.test(text), t('errors.fields.negative'))
      .pipe(moneySchema),
  });
}

export function createApparatusTimesSchema(timeZone: string) {
  return z
    .record(z.enum(TIME_FIELDS), z.string().nullable())
    .superRefine(createResponseTimesRefinement(timeZone));
}

export type ApparatusFields = z.output<typeof apparatusFormSchema>;
export type EquipmentItemFields = z.output<typeof equipmentItemFormSchema>;
export type MaintenanceFields = z.output<ReturnType<typeof createMaintenanceFormSchema>>;
