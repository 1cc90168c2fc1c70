/** Creates occupancies and their records through the API, on the fake server or the real one. */

import type { ApiMember } from '@dev/api-users';

import { createInspection } from '@/api/inspections';
import { createOccupancy } from '@/api/occupancies';
import { createPrePlan } from '@/api/pre-plans';
import type {
  CreateInspectionRequest,
  CreateOccupancyRequest,
  CreatePrePlanRequest,
} from '@/api/schema';

import { buildOccupancyContent } from './pre-plan-builders';

export const HAZARDS = 'Propane on side C';
export const HYDRANT_NOTE = 'Corner of 4th';
export const VIOLATIONS = 'Rear exit blocked';

export function addOccupancy(
  { client }: ApiMember,
  overrides: Partial<CreateOccupancyRequest> = {},
) {
  return createOccupancy(client, { ...buildOccupancyContent(), ...overrides });
}

export function addPrePlan(
  { client }: ApiMember,
  occupancyId: string,
  overrides: Partial<CreatePrePlanRequest> = {},
) {
  return createPrePlan(client, {
    occupancyId,
    hazards: HAZARDS,
    hydrantNote: HYDRANT_NOTE,
    ...overrides,
  });
}

/** By default, a Fail whose follow-up is overdue. */
export function addInspection(
  { client }: ApiMember,
  occupancyId: string,
  overrides: Partial<CreateInspectionRequest> = {},
) {
  return createInspection(client, {
    occupancyId,
    date: '2026-03-02',
    result: 'fail',
    violations: VIOLATIONS,
    followUpDate: '2026-04-01',
    ...overrides,
  });
}
