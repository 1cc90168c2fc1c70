import { randomUUID } from 'node:crypto';

import type { Certification } from '@/api/schema';
import { certificationFormSchema, type CertificationFormValues } from '@/lib/certification-form';
import { getExpiryState } from '@/lib/certifications';
import { countDaysBetween } from '@/lib/dates';
import { toZonedDate } from '@/lib/instants';

import type { Caller } from './caller';
import { defineTable, MEMBERS } from './database';
import { requireMediaKeys } from './media';
import { buildPage, throwFieldError, throwProblem } from './responses';
import type { FakeRouter } from './router';
import { canReadTrainingRecord } from './training';

type CertificationRow = CertificationFormValues & { id: string };

const CERTIFICATIONS = defineTable<CertificationRow>();
const MAX_DATE = '9999-12-31';

function buildCertification(caller: Caller, row: CertificationRow): Certification {
  const today = toZonedDate(Date.now(), caller.department.timeZone);
  const record = { ...row, supersededById: null };
  return {
    ...record,
    memberName: caller.getTable(MEMBERS).getRow(row.memberId).name,
    expiryState: getExpiryState(record, today),
    daysUntilExpiry: row.expiresOn === null ? null : countDaysBetween(today, row.expiresOn),
  };
}

function listCertifications(caller: Caller, expiry?: string | null): Certification[] {
  return caller
    .getTable(CERTIFICATIONS)
    .rows.filter(({ memberId }) => canReadTrainingRecord(caller, memberId))
    .map((row) => buildCertification(caller, row))
    .filter(({ expiryState }) => !expiry || expiryState === expiry)
    .sort((first, second) =>
      (first.expiresOn ?? MAX_DATE).localeCompare(second.expiresOn ?? MAX_DATE),
    );
}

export function addCertificationRoutes(router: FakeRouter) {
  router.addRoute('post', '/certifications', ({ body }, caller) => {
    caller.requirePermission('manage_training');
    const { data, error } = certificationFormSchema.safeParse({
      expiresOn: null,
      photoKey: null,
      ...body,
    });
    if (error) throwFieldError(String(error.issues[0]?.path[0]), 'invalid_value');
    if (data.photoKey) requireMediaKeys(caller, 'photoKey', [data.photoKey]);
    const table = caller.getTable(CERTIFICATIONS);
    const row = table.findRow(body.id) ?? table.insertRow({ id: body.id ?? randomUUID(), ...data });
    return buildCertification(caller, row);
  });

  router.addRoute('get', '/certifications', ({ query }, caller) =>
    buildPage(
      listCertifications(caller, query?.expiry).filter(
        ({ memberId }) => !query?.memberId || memberId === query.memberId,
      ),
      query,
    ),
  );

  router.addRoute('get', '/certifications/counts', (_, caller) => ({
    totalCount: listCertifications(caller).length,
    expiringCount: listCertifications(caller, 'expiring').length,
    expiredCount: listCertifications(caller, 'expired').length,
  }));

  router.addRoute('get', '/certifications/{id}', ({ path }, caller) => {
    const row = caller.getTable(CERTIFICATIONS).getRow(path.id);
    if (!canReadTrainingRecord(caller, row.memberId)) throwProblem(403, 'permission_denied');
    return buildCertification(caller, row);
  });

  router.addRoute('delete', '/certifications/{id}', ({ path }, caller) => {
    caller.requirePermission('manage_training');
    const table = caller.getTable(CERTIFICATIONS);
    table.deleteRow(table.getRow(path.id).id);
  });
}
