import { z } from 'zod';

import type { DepartmentType, Role } from '@/api/schema';
import { t } from '@/translations';

import { emailSchema, shortTextSchema } from './validation';

const INVITE_CODE_LENGTH = 8;

export const DEPARTMENT_TYPES = [
  'volunteer',
  'career',
  'combination',
] as const satisfies DepartmentType[];
export const ROLES = [
  'responder',
  'dispatcher',
  'training_officer',
  'admin',
] as const satisfies Role[];

export const departmentSchema = z.object({
  name: shortTextSchema.min(1, t('departments.form.nameRequired')),
  type: z.enum(DEPARTMENT_TYPES),
  timeZone: z.string().min(1, t('departments.form.timeZoneRequired')),
});

export const inviteSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });

export const inviteCodeSchema = z.object({
  code: z
    .string()
    .refine(
      (code) => code.replace(/\W/g, '').length === INVITE_CODE_LENGTH,
      t('departments.join.invalidLength', { length: INVITE_CODE_LENGTH }),
    ),
});

/** Groups a code for reading aloud: `AB2C-D3EF`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
