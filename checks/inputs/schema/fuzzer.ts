/** Sends rounds of generated requests to every operation, in one department. */

import { type ApiMember, createAdmin, createMember, refreshSession } from '@dev/api-users';
import fc from 'fast-check';

import { HOSTILE_TEXT } from '../markers';
import type { CheckedServer } from '../server';
import { buildRecordFixture, createFixture, type Fixture } from './fixtures';
import { generateRequest, listVariants, type Variant } from './generator';
import { getCollection, KnownValues } from './known-values';
import { type Operation, type OperationId, OPERATIONS } from './openapi';
import * as records from './records';
import { sendRequest } from './requests';
import type { Results } from './results';
import { IMPORTED_MEMBER_EMAIL } from './spreadsheets';

/** The first record of each collection that a request body can refer to. */
const REFERENCED_RECORDS = {
  '/apparatus': records.createApparatus,
  '/inspections': records.createInspection,
  '/media': records.createMedia,
  '/members': records.createTrainedMember,
  '/occupancies': records.createOccupancy,
  '/reports': records.createApprovedReport,
  '/stations': records.createStation,
};

/** The operations that process a record's generated values, in order, after a success. */
const FOLLOW_UPS: Partial<Record<OperationId, OperationId[]>> = {
  create_import: ['commit_import', 'get_rejected_rows'],
  save_report: ['submit_report', 'approve_report', 'print_report', 'export_neris_report'],
  create_inspection: ['print_inspection'],
};

export class Fuzzer {
  private constructor(
    private readonly server: CheckedServer,
    private readonly results: Results,
    private readonly admin: ApiMember,
    private readonly responder: ApiMember,
    private readonly known: KnownValues,
    private seed: number,
  ) {}

  static async create(server: CheckedServer, results: Results, seed: number): Promise<Fuzzer> {
    const name = HOSTILE_TEXT;
    const admin = await createAdmin(server, { name }, { name });
    const responder = await createMember(admin, 'responder', { name });
    await admin.client.request('post', '/members', {
      body: { name, email: IMPORTED_MEMBER_EMAIL },
    });

    // The responder receives a mail for each new incident.
    const token = await server.smtpServer.waitForToken(
      responder.session.user.email,
      'verify-email',
    );
    await responder.client.request('post', '/account/email/verify', { body: { token } });
    const preferences = { emailOnNewIncident: true };
    await responder.client.request('put', '/notification-preferences', { body: preferences });

    // Each list that the generated requests may leave empty gets one record.
    await records.createInvite(admin.client);
    await records.createDraftReport(admin.client);
    await records.createSubmittedReport(admin.client);
    await records.createUnreportedIncident(admin.client);
    const { id: incidentId } = await records.createIncident(admin.client);
    await responder.client.request('post', '/reports', { body: { incidentId } });

    const catalog = await admin.client.request('get', '/neris/catalog', {});
    const known = new KnownValues(catalog, [admin.member.id, responder.member.id]);
    return new Fuzzer(server, results, admin, responder, known, seed);
  }

  /** Sends each operation's minimal request, and up to `maxVariantCount` of its other variants. */
  async runRound(maxVariantCount = Infinity) {
    await refreshSession(this.admin);
    await refreshSession(this.responder);
    for (const [collection, createRecord] of Object.entries(REFERENCED_RECORDS)) {
      this.known.addRecord(collection, await createRecord(this.admin.client));
    }
    for (const operation of OPERATIONS) {
      const variants = listVariants(operation);
      const length = Math.min(variants.length, maxVariantCount);
      const sample = this.drawValue(
        fc.subarray(variants, { minLength: length, maxLength: length }),
      );
      await this.runVariants(operation, [{ kind: 'minimal' }, ...sample]);
    }
  }

  /** Draws the next seed with each value, so that the first seed determines all of them. */
  private drawValue<Value>(values: fc.Arbitrary<Value>): Value {
    const options = { seed: this.seed, numRuns: 1, unbiased: true };
    const [sample] = fc.sample(fc.tuple(values, fc.integer()), options);
    if (!sample) throw new Error('fc.sample returned no value for numRuns 1');
    this.seed = sample[1];
    return sample[0];
  }

  private async runVariants(operation: Operation, variants: Variant[]) {
    const environment = { admin: this.admin, smtpServer: this.server.smtpServer };
    let fixture: Fixture | undefined;
    for (const variant of variants) {
      fixture ??= await createFixture(operation, environment);
      const isSuccess = await this.sendVariant(
        operation,
        variant,
        this.adaptFixture(operation, variant, fixture),
      );
      // A write may have invalidated the fixture.
      if (isSuccess && operation.method !== 'GET') fixture = undefined;
    }
  }

  private adaptFixture({ route }: Operation, { kind }: Variant, fixture: Fixture): Fixture {
    if (kind === 'by responder') return { caller: this.responder, ...fixture };
    const knownRecords = this.known.listRecords(getCollection(route));
    return kind === 'on earlier record' && knownRecords.length > 0
      ? buildRecordFixture(this.drawValue(fc.constantFrom(...knownRecords)))
      : fixture;
  }

  /** Returns whether the request succeeded. */
  private async sendVariant(operation: Operation, variant: Variant, fixture: Fixture) {
    const { known, results } = this;
    const request = this.drawValue(generateRequest({ operation, known }, variant, fixture));
    const response = await sendRequest(fixture.caller ?? this.admin, operation, request).catch(
      (error: Error) =>
        results.addFault(operation, request, `no response: ${error.cause ?? error}`),
    );
    if (!response) return false;
    results.addResponse(operation, request, response);
    if (response.status >= 300) return false;

    known.addResponse(operation, request.path.id, response.json);
    if (operation.id === 'commit_import' || operation.id === 'undo_import') {
      await records.waitForImports(this.admin.client);
    }
    await this.sendFollowUps(operation);
    return true;
  }

  private async sendFollowUps({ id, route }: Operation) {
    for (const followUpId of FOLLOW_UPS[id] ?? []) {
      const operation = OPERATIONS.find((other) => other.id === followUpId);
      const record = this.known.listRecords(getCollection(route)).at(-1);
      if (!operation || !record) throw new Error(`${followUpId} cannot follow ${id}`);
      await this.sendVariant(operation, { kind: 'minimal' }, buildRecordFixture(record));
    }
  }
}
