import { z } from 'zod';

import type { Member, UpdateMemberRequest } from '@/api/schema';
import { t } from '@/translations';

import { pickChangedFields } from './changed-fields';
import { ROLES } from './department-forms';
import {
  createOptionalParsedSchema,
  emailSchema,
  optionalTextSchema,
  shortTextSchema,
} from './validation';

export const memberFormSchema = z.object({
  name: shortTextSchema.min(1, t('members.form.nameRequired')),
  rank: shortTextSchema,
  role: z.enum(ROLES),
  stationId: z.string().nullable(),
  phone: optionalTextSchema,
  email: createOptionalParsedSchema(
    (text) => emailSchema.safeParse(text).data?.toLowerCase(),
    t('forms.invalidEmail'),
  ),
});

export type MemberFields = z.output<typeof memberFormSchema>;

export function buildMemberFormValues(member?: Member): z.input<typeof memberFormSchema> {
  return {
    name: member?.name ?? '',
    rank: member?.rank ?? '',
    role: member?.role ?? 'responder',
    stationId: member?.stationId ?? null,
    phone: member?.phone ?? '',
    email: member?.email ?? '',
  };
}

export function buildMemberChanges(original: Member, fields: MemberFields): UpdateMemberRequest {
  return pickChangedFields<MemberFields>(original, fields);
}
