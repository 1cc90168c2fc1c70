import { fetchIncident } from '@/api/incidents';
import {
  amendReport,
  approveReport,
  createReport,
  returnReport,
  saveReport,
  submitReport,
} from '@/api/reports';
import type { Report } from '@/api/schema';
import { buildDraftContent, buildPrefilledValues } from '@/lib/report-form';

import type { ApiMember } from '../api-users';
import { uploadPng } from '../images';
import type { DemoDepartment } from './department';
import type { DemoIncidents } from './incidents';
import { buildNerisSection, enableNeris } from './neris';
import { drawHousePhoto } from './report-photos';

/** The report stage of each of the latest incidents, newest first. Older ones are approved. */
const RECENT_STAGES = [
  'none',
  'draft',
  'submitted',
  'returned',
  'submitted',
  'none',
  'submitted',
  'approved',
  'approved',
  'approved',
  'approved',
  'amended',
] as const;

const PHOTO_ZOOMS = [1, 1.6, 3];

async function writeDraft(
  author: ApiMember,
  closed: DemoIncidents['closed'][number],
  hasNerisSection: boolean,
  firePhotos: Buffer<ArrayBuffer>[],
) {
  const { client } = author;
  const incident = await fetchIncident(client, closed.incident.id);
  const { id, version } = await createReport(client, { incidentId: incident.id });
  const photos = incident.type === 'fire' ? firePhotos : [];
  const photoKeys = await Promise.all(photos.map((photo) => uploadPng(client, photo)));
  const prefilled = buildDraftContent(buildPrefilledValues(incident, incident.timeline));
  const neris = hasNerisSection ? buildNerisSection(incident) : null;
  return saveReport(client, id, { ...prefilled, ...closed.scenario, photoKeys, neris, version });
}

async function amendPropertyLoss({ client }: ApiMember, { id, version }: Report) {
  const comment = "Property loss corrected to the insurance adjuster's figure.";
  const draft = await amendReport(client, id, { version, comment });
  const saved = await saveReport(client, id, { version: draft.version, propertyLoss: 3150 });
  await approveReport(client, id, (await submitReport(client, id, saved.version)).version);
}

export async function seedReports({ admin, responder }: DemoDepartment, { closed }: DemoIncidents) {
  await enableNeris(admin);
  const firePhotos = PHOTO_ZOOMS.map(drawHousePhoto);
  for (const [index, closedIncident] of closed.entries()) {
    const stage = RECENT_STAGES[closed.length - 1 - index] ?? 'approved';
    if (stage === 'none') continue;

    // The responder's test login has the reports that still need work.
    const author = stage === 'draft' || stage === 'returned' ? responder : closedIncident.author;
    const draft = await writeDraft(author, closedIncident, stage !== 'draft', firePhotos);
    if (stage === 'draft') continue;

    const { id, version } = await submitReport(author.client, draft.id, draft.version);
    if (stage === 'returned') {
      const comment = 'Add which ambulance took over care, and at what time.';
      await returnReport(admin.client, id, { version, comment });
    } else if (stage !== 'submitted') {
      const approved = await approveReport(admin.client, id, version);
      if (stage === 'amended') await amendPropertyLoss(admin, approved);
    }
  }
}
