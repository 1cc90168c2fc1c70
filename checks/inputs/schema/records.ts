/** Creates records in each state that an operation needs, with hostile text in their fields. */

import { uploadPng } from '@dev/images';
import { waitUntil } from '@dev/scripts/wait-until';

import type { ApiClient } from '@/api/client';
import { uploadSpreadsheet } from '@/api/imports';
import { isImportInProgress } from '@/lib/imports';

import { HOSTILE_TEXT as TEXT, POSITION, TEXT_MARKER } from '../markers';
import { buildSpreadsheet } from './spreadsheets';

export const DATE = '2026-01-01';
const OPENED_AT = `${DATE}T20:00:00Z`;
const UNIT_TIMES = {
  dispatchedAt: `${DATE}T20:01:00Z`,
  enRouteAt: `${DATE}T20:02:00Z`,
  onSceneAt: `${DATE}T20:06:00Z`,
  clearedAt: `${DATE}T20:45:00Z`,
};

let nextSuffix = 0;
const buildUniqueText = () => `${TEXT} #${nextSuffix++}`;

export const createStation = (client: ApiClient) =>
  client.request('post', '/stations', { body: { name: buildUniqueText() } });

const createRosterMember = (client: ApiClient) =>
  client.request('post', '/members', { body: { name: TEXT, rank: TEXT, phone: TEXT } });

export async function createInvite(client: ApiClient) {
  const { id: memberId } = await createRosterMember(client);
  return client.request('post', '/invites', {
    body: { email: `=${TEXT_MARKER}@example.org`, role: 'responder', memberId },
  });
}

export const createApparatus = (client: ApiClient) =>
  client.request('post', '/apparatus', {
    body: { unitNumber: buildUniqueText(), kind: TEXT, vin: TEXT },
  });

export const createIncident = (client: ApiClient) =>
  client.request('post', '/incidents', {
    body: { type: 'fire', address: TEXT, notes: TEXT, externalNumber: TEXT, openedAt: OPENED_AT },
  });

export const createOccupancy = (client: ApiClient) =>
  client.request('post', '/occupancies', { body: { name: TEXT, address: buildUniqueText() } });

export async function createEquipmentItem(client: ApiClient) {
  const { id } = await createApparatus(client);
  const item = await client.request('post', '/apparatus/{id}/equipment', {
    path: { id },
    body: { name: TEXT },
  });
  return { id, itemId: item.id };
}

export async function createDefect(client: ApiClient) {
  const { id, itemId } = await createEquipmentItem(client);
  const check = await client.request('post', '/apparatus/{id}/checks', {
    path: { id },
    body: { items: [{ itemId, result: 'missing', note: TEXT }], notes: TEXT },
  });
  const defects = await client.request('get', '/apparatus/{id}/defects', { path: { id } });
  return { id, checkId: check.id, defectId: defects.items[0]?.id };
}

export async function createMaintenanceEntry(client: ApiClient) {
  const { id } = await createApparatus(client);
  const entry = await client.request('post', '/apparatus/{id}/maintenance', {
    path: { id },
    body: { date: DATE, description: TEXT },
  });
  return { id, entryId: entry.id };
}

export async function createAssignment(client: ApiClient) {
  const { id } = await createIncident(client);
  const path = { id, apparatusId: (await createApparatus(client)).id };
  await client.request('put', '/incidents/{id}/apparatus/{apparatusId}', {
    path,
    body: UNIT_TIMES,
  });
  return path;
}

/** The member of `client` responds to it and shares a position. */
export async function createActiveIncident(client: ApiClient) {
  const path = { id: (await createIncident(client)).id };
  await client.request('post', '/incidents/{id}/status', { path, body: { state: 'responding' } });
  const ping = { ...POSITION, accuracyM: 5 };
  await client.request('post', '/incidents/{id}/pings', { path, body: ping });
  return path;
}

export async function createClosedIncident(client: ApiClient) {
  const path = await createAssignment(client);
  await client.request('post', '/incidents/{id}/close', { path, body: { forceClear: true } });
  return path;
}

/** A recent, closed incident that the member of `client` attended. */
export async function createUnreportedIncident(client: ApiClient) {
  const { id } = await client.request('post', '/incidents', {
    body: { type: 'ems', address: TEXT },
  });
  const path = { id };
  await client.request('post', '/incidents/{id}/status', { path, body: { state: 'on_scene' } });
  await client.request('post', '/incidents/{id}/close', { path, body: { forceClear: true } });
}

export async function createDraftReport(client: ApiClient) {
  const { id: incidentId, apparatusId } = await createClosedIncident(client);
  const { id, version, authorId } = await client.request('post', '/reports', {
    body: { incidentId },
  });
  return client.request('put', '/reports/{id}', {
    path: { id },
    body: {
      ...UNIT_TIMES,
      version,
      narrative: TEXT,
      actionsTaken: TEXT,
      apparatusIds: [apparatusId],
      personnelIds: [authorId],
      neris: {
        incidentTypes: ['NOEMERG||CANCELLED'],
        noActionReason: 'CANCELLED',
        callReceivedAt: OPENED_AT,
        callAnsweredAt: OPENED_AT,
      },
    },
  });
}

export async function createSubmittedReport(client: ApiClient) {
  const { id, version } = await createDraftReport(client);
  return client.request('post', '/reports/{id}/submit', { path: { id }, body: { version } });
}

export async function createApprovedReport(client: ApiClient) {
  const { id, version } = await createSubmittedReport(client);
  const body = { version, comment: TEXT };
  return client.request('post', '/reports/{id}/approve', { path: { id }, body });
}

export async function createTrainingSession(client: ApiClient, memberIds: string[] = []) {
  return client.request('post', '/training', {
    body: { topic: TEXT, instructor: TEXT, date: DATE, hours: 2, attendeeIds: memberIds },
  });
}

export async function createCertification(client: ApiClient) {
  const { id: memberId } = await createRosterMember(client);
  return client.request('post', '/certifications', {
    body: { memberId, name: TEXT, issuer: TEXT, issuedOn: '2025-01-01' },
  });
}

export async function createTrainedMember(client: ApiClient) {
  const { memberId } = await createCertification(client);
  await createTrainingSession(client, [memberId]);
  return { id: memberId };
}

export async function createPrePlan(client: ApiClient) {
  const { id: occupancyId } = await createOccupancy(client);
  return client.request('post', '/pre-plans', { body: { occupancyId, hazards: TEXT } });
}

export async function createInspection(client: ApiClient) {
  const { id: occupancyId } = await createOccupancy(client);
  return client.request('post', '/inspections', {
    body: { occupancyId, date: DATE, result: 'fail', violations: TEXT, followUpDate: '2027-01-01' },
  });
}

export const createMedia = async (client: ApiClient) => ({ id: await uploadPng(client) });

export const enableNeris = (client: ApiClient) =>
  client.request('put', '/neris/settings', {
    body: { nerisId: 'FD00000001', defaultCity: TEXT, defaultState: 'IL' },
  });

/** A department runs one import at a time. */
export function waitForImports(client: ApiClient) {
  return waitUntil('no import is running', async () => {
    const { items } = await client.request('get', '/imports', {});
    return !items.some(isImportInProgress);
  });
}

export const createImport = (client: ApiClient) =>
  uploadSpreadsheet(client, { entityType: 'member', file: buildSpreadsheet() });

export async function createCompletedImport(client: ApiClient) {
  const { id } = await createImport(client);
  await client.request('post', '/imports/{id}/commit', { path: { id }, body: {} });
  await waitForImports(client);
  return { id };
}
