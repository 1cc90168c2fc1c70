import { z } from 'zod';

import type { Certification, UpdateCertificationRequest } from '@/api/schema';
import { t } from '@/translations';

import { pickChangedFields } from './changed-fields';
import { addMonthsToDate, countDaysBetween } from './dates';
import { shortTextSchema } from './validation';

export const COMMON_TERM_YEARS = [1, 2, 3, 4, 5];

const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;

export const certificationFormSchema = z
  .object({
    memberId: z.string().min(1, t('certifications.form.holderRequired')),
    name: shortTextSchema.min(1, t('certifications.form.nameRequired')),
    issuer: shortTextSchema.min(1, t('certifications.form.issuerRequired')),
    issuedOn: z.string(),
    /** Null means that the certification never expires. */
    expiresOn: z.string().nullable(),
    photoKey: z.string().nullable(),
  })
  .refine(({ issuedOn, expiresOn }) => expiresOn === null || expiresOn >= issuedOn, {
    path: ['expiresOn'],
    message: t('certifications.form.expiryBeforeIssue'),
  });

export type CertificationFormValues = z.infer<typeof certificationFormSchema>;

export function buildNewCertificationValues(today: string, memberId = ''): CertificationFormValues {
  return { memberId, name: '', issuer: '', issuedOn: today, expiresOn: null, photoKey: null };
}

export function buildCertificationValues(
  certification: CertificationFormValues,
): CertificationFormValues {
  const { memberId, name, issuer, issuedOn, expiresOn, photoKey } = certification;
  return { memberId, name, issuer, issuedOn, expiresOn, photoKey };
}

/** A renewal starts `today`, and has the term of `previous`, rounded to whole months. */
export function buildRenewalValues(
  previous: CertificationFormValues,
  today: string,
): CertificationFormValues {
  const values = { ...buildCertificationValues(previous), issuedOn: today, photoKey: null };
  if (previous.expiresOn === null) return values;

  const termDays = countDaysBetween(previous.issuedOn, previous.expiresOn);
  const termMonths = Math.round(termDays / AVERAGE_DAYS_PER_MONTH);
  return { ...values, expiresOn: addMonthsToDate(today, termMonths) };
}

export function buildCertificationChanges(
  original: Certification,
  values: CertificationFormValues,
): UpdateCertificationRequest {
  return pickChangedFields(buildCertificationValues(original), values);
}

export function getTermEnd(issuedOn: string, termYears: number): string {
  return addMonthsToDate(issuedOn, termYears * 12);
}

/** Returns the entry of `COMMON_TERM_YEARS` that ends exactly on `expiresOn`. */
export function findTermYears(issuedOn: string, expiresOn: string | null): number | undefined {
  return COMMON_TERM_YEARS.find((termYears) => getTermEnd(issuedOn, termYears) === expiresOn);
}
