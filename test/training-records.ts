/** Creates training records through the API, on the fake server or the real one. */

import { type ApiMember, TEST_TIME_ZONE } from '@dev/api-users';

import { createCertification } from '@/api/certifications';
import type { CreateCertificationRequest, CreateTrainingSessionRequest } from '@/api/schema';
import { createTrainingSession } from '@/api/training';
import { addDaysToDate } from '@/lib/dates';
import { toZonedDate } from '@/lib/instants';

export function recordSession(
  { client }: ApiMember,
  overrides: Partial<CreateTrainingSessionRequest> = {},
) {
  return createTrainingSession(client, {
    topic: 'Ground ladders',
    category: 'company',
    date: getDateFromToday(0),
    hours: 2,
    instructor: 'Eli Thornton',
    ...overrides,
  });
}

export function addCertification(
  { client, member }: ApiMember,
  overrides: Partial<CreateCertificationRequest> = {},
) {
  return createCertification(client, {
    memberId: member.id,
    name: 'EMT Basic',
    issuer: 'National Registry',
    issuedOn: '2020-01-15',
    ...overrides,
  });
}

export function getDateFromToday(dayCount: number, timeZone = TEST_TIME_ZONE): string {
  return addDaysToDate(toZonedDate(Date.now(), timeZone), dayCount);
}
