/** What each operation needs in order to succeed, beyond values that match its schema. */

import { type ApiMember, type ApiUser, createUser, TEST_PASSWORD } from '@dev/api-users';

import type { ApiClient } from '@/api/client';

import { POSITION } from '../markers';
import type { SmtpServer } from '../smtp-server';
import { getCollection, type KnownRecord } from './known-values';
import type { Operation, OperationId } from './openapi';
import * as records from './records';
import type { RequestParts } from './requests';

export interface Fixture extends Partial<RequestParts> {
  /** Defaults to a member of the department. */
  caller?: ApiUser;
}

interface Environment {
  admin: ApiMember;
  smtpServer: SmtpServer;
}

type RecordFactory = (client: ApiClient) => Promise<KnownRecord>;
type FixtureFactory = (environment: Environment) => Promise<Fixture>;

const DATE_RANGE = { from: records.DATE, to: '2026-12-31' };

/** The generator ignores the values that an operation's schema does not name. */
export function buildRecordFixture(record: KnownRecord, body?: object): Fixture {
  const { id, version } = record;
  return {
    path: { ...record, key: id, number: 1 },
    query: { version },
    body: { version, ...body },
  };
}

function withRecord(createRecord: RecordFactory, body?: object): FixtureFactory {
  return async ({ admin }) => buildRecordFixture(await createRecord(admin.client), body);
}

function withValues(fixture: Fixture): FixtureFactory {
  return async () => fixture;
}

/** A new user keeps the members' sessions, passwords and rate limits intact. */
function withNewUser(
  buildBody: (user: ApiUser, environment: Environment) => object | Promise<object>,
): FixtureFactory {
  return async (environment) => {
    const caller = await createUser(environment.admin.server);
    return { caller, body: await buildBody(caller, environment) };
  };
}

function withNeris(createFixture: FixtureFactory): FixtureFactory {
  return async (environment) => {
    await records.enableNeris(environment.admin.client);
    return createFixture(environment);
  };
}

function withApparatusFilter(createRecord: RecordFactory): FixtureFactory {
  return async ({ admin }) => ({ query: { apparatusId: (await createRecord(admin.client)).id } });
}

const withPassword = withNewUser(() => ({ currentPassword: TEST_PASSWORD }));
const withDateRange = withValues({ query: DATE_RANGE });

/** For an operation on one record, unless `FACTORIES_BY_OPERATION` has it. */
const FACTORIES_BY_COLLECTION: Record<string, FixtureFactory> = {
  '/apparatus': withRecord(records.createApparatus),
  '/certifications': withRecord(records.createCertification),
  '/departments': async ({ admin }) => buildRecordFixture({ id: admin.member.departmentId }),
  '/imports': withRecord(records.createImport),
  '/incidents': withRecord(records.createIncident),
  '/inspections': withRecord(records.createInspection),
  '/invites': withRecord(records.createInvite),
  '/media': withRecord(records.createMedia),
  '/members': withRecord(records.createTrainedMember),
  '/occupancies': withRecord(records.createOccupancy, POSITION),
  '/pre-plans': withRecord(records.createPrePlan),
  '/reports': withRecord(records.createApprovedReport),
  '/stations': withRecord(records.createStation),
  '/training': withRecord(records.createTrainingSession),
};

const FACTORIES_BY_OPERATION: Partial<Record<OperationId, FixtureFactory>> = {
  sign_in: withNewUser(({ session }) => ({ email: session.user.email, password: TEST_PASSWORD })),
  sign_out: withNewUser(() => ({})),
  refresh_session: withNewUser(({ session }) => session),
  redeem_magic_link: withNewUser(async ({ client, session }, { smtpServer }) => {
    const { email } = session.user;
    await client.request('post', '/auth/magic', { body: { email } });
    return { token: await smtpServer.waitForToken(email, 'magic-link') };
  }),
  verify_email: withNewUser(async ({ session }, { smtpServer }) => ({
    token: await smtpServer.waitForToken(session.user.email, 'verify-email'),
  })),
  redeem_invite: withNewUser((_, { admin }) => records.createInvite(admin.client)),
  resend_verification: withPassword,
  correct_email: withPassword,
  set_password: withPassword,
  delete_account: withPassword,

  create_incident: withValues({ body: POSITION }),
  update_incident: withRecord(records.createIncident, POSITION),
  assign_apparatus: withRecord(records.createAssignment),
  unassign_apparatus: withRecord(records.createAssignment),
  create_ping: withRecord(records.createActiveIncident),
  list_incident_pings: withRecord(records.createActiveIncident),
  reopen_incident: withRecord(records.createClosedIncident),
  get_calendar: withValues({ query: { from: records.DATE, to: '2026-01-31' } }),

  create_report: async ({ admin }) => ({
    body: { incidentId: (await records.createIncident(admin.client)).id },
  }),
  save_report: withNeris(withRecord(records.createDraftReport)),
  discard_report: withRecord(records.createDraftReport),
  submit_report: withRecord(records.createDraftReport),
  reassign_report: async ({ admin }) =>
    buildRecordFixture(await records.createDraftReport(admin.client), {
      authorId: admin.member.id,
    }),
  approve_report: withRecord(records.createSubmittedReport),
  return_report: withRecord(records.createSubmittedReport),
  export_neris_report: withNeris(withRecord(records.createApprovedReport)),
  export_neris_archive: withNeris(withDateRange),
  preview_neris_export: withNeris(withDateRange),

  update_equipment_item: withRecord(records.createEquipmentItem),
  remove_equipment_item: withRecord(records.createEquipmentItem),
  create_equipment_check: async ({ admin }) => {
    const { id, itemId } = await records.createEquipmentItem(admin.client);
    return buildRecordFixture({ id }, { items: [{ itemId, result: 'missing' }] });
  },
  get_equipment_check: withRecord(records.createDefect),
  list_equipment_checks: withRecord(records.createDefect),
  list_equipment_defects: withRecord(records.createDefect),
  resolve_equipment_defect: withRecord(records.createDefect),
  list_maintenance_entries: withRecord(records.createMaintenanceEntry),
  update_maintenance_entry: withRecord(records.createMaintenanceEntry),
  delete_maintenance_entry: withRecord(records.createMaintenanceEntry),
  export_checks: withApparatusFilter(records.createDefect),
  export_defects: withApparatusFilter(records.createDefect),
  export_equipment: withApparatusFilter(records.createEquipmentItem),
  export_maintenance: withApparatusFilter(records.createMaintenanceEntry),

  create_occupancy: withValues({ body: POSITION }),
  create_pre_plan: async ({ admin }) => ({
    body: { occupancyId: (await records.createOccupancy(admin.client)).id },
  }),
  create_inspection: async ({ admin }) => {
    const { occupancyId, result, violations, followUpDate } = await records.createInspection(
      admin.client,
    );
    return { body: { occupancyId, result, violations, followUpDate } };
  },

  async export_responses({ admin }) {
    await records.createActiveIncident(admin.client);
    return { query: { memberId: admin.member.id } };
  },
  async export_occupancy_incidents({ admin: { client } }) {
    const { id: occupancyId } = await records.createOccupancy(client);
    const path = await records.createActiveIncident(client);
    await client.request('patch', '/incidents/{id}', { path, body: { occupancyId } });
    return { query: { occupancyId } };
  },
  invite_imported_members: withRecord(records.createCompletedImport),
  undo_import: withRecord(records.createCompletedImport),
  get_statistics: withDateRange,
  export_statistics: withDateRange,
  print_statistics: withDateRange,
};

export async function createFixture(
  operation: Operation,
  environment: Environment,
): Promise<Fixture> {
  const { id, route } = operation;
  const defaultFactory = route.includes('{')
    ? FACTORIES_BY_COLLECTION[getCollection(route)]
    : undefined;
  return (FACTORIES_BY_OPERATION[id] ?? defaultFactory)?.(environment) ?? {};
}
