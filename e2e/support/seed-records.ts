import type { ApiMember } from '@dev/api-users';
import { enableNeris } from '@dev/seed/neris';
import { addApparatus } from '@test/apparatus-records';
import { addInspection, addOccupancy } from '@test/occupancy-records';
import { openIncident, setStatus } from '@test/records';
import { addSubmittedReport } from '@test/report-records';
import { addCertification, getDateFromToday, recordSession } from '@test/training-records';

import { assignApparatus } from '@/api/apparatus';
import { createEquipmentCheck, createEquipmentItem } from '@/api/equipment';
import { commitImport, uploadSpreadsheet } from '@/api/imports';
import { closeIncident } from '@/api/incidents';
import { createInvite } from '@/api/invites';
import { createMaintenanceEntry } from '@/api/maintenance';
import { createMember } from '@/api/members';
import { approveReport } from '@/api/reports';
import { createStation } from '@/api/stations';

/** Member Detail links to the full list only when it has more responses than it shows. */
const RESPONSE_COUNT = 6;

async function createSubmittedReport(admin: ApiMember, author: ApiMember, address: string) {
  const { id: incidentId } = await openIncident(admin, { address });
  await closeIncident(admin.client, incidentId, false);
  return addSubmittedReport(author, incidentId);
}

async function seedIncidents(admin: ApiMember, user: ApiMember) {
  for (let index = 0; index < RESPONSE_COUNT; index += 1) {
    const { id } = await openIncident(admin);
    await setStatus(user, id, 'on_scene');
    await closeIncident(admin.client, id, true);
  }
  await createSubmittedReport(admin, user, '230 Birch Way');
  const { id, version } = await createSubmittedReport(admin, user, '7 Pond Street');
  await approveReport(admin.client, id, version);
}

async function seedApparatus(admin: ApiMember) {
  const { client } = admin;
  const { id } = await addApparatus(admin);
  const item = await createEquipmentItem(client, id, { name: 'Vent saw' });
  await createEquipmentCheck(client, id, { items: [{ itemId: item.id, result: 'defective' }] });
  await createMaintenanceEntry(client, id, { date: getDateFromToday(0), description: 'Pump test' });
  await assignApparatus(client, (await openIncident(admin, { address: '15 Mill Road' })).id, id);
}

async function seedRoster({ client }: ApiMember) {
  await createStation(client, { name: 'North' });
  await createMember(client, { name: 'Walt Hendricks' });
  await createInvite(client, { email: 'kim@example.org', role: 'responder' });
  const file = new File(['Name,Rank\nLena Vasquez,Auxiliary\n'], 'Roster.csv');
  await commitImport(client, (await uploadSpreadsheet(client, { entityType: 'member', file })).id);
}

/** Creates one record of each kind. `user` is the author, attendee, holder and inspector. */
export async function seedRecords(admin: ApiMember, user: ApiMember) {
  await enableNeris(admin);
  await seedIncidents(admin, user);
  await seedApparatus(admin);
  await seedRoster(admin);
  await recordSession(admin, { attendeeIds: [user.member.id] });
  await addCertification(admin, { memberId: user.member.id });
  await addInspection(user, (await addOccupancy(admin)).id);
}
