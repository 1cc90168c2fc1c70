/** A department whose members, in groups of five, run one incident after another. */

import { type ApiMember, type ApiServer, createAdmin, createMember } from '@dev/api-users';

import { createApparatus } from '@/api/apparatus';
import type { ApiClient } from '@/api/client';
import { createEquipmentItem } from '@/api/equipment';
import { createOccupancy } from '@/api/occupancies';
import type { Role } from '@/api/schema';

import { Ledger } from './ledger';
import { Writer } from './writer';

export const CLIENTS_PER_GROUP = 5;

type Group = Record<'dispatcher' | 'author' | 'driver' | 'inspector' | 'lastResponder', Writer>;

interface WorkloadOptions {
  groupCount: number;
  hasPhotos?: boolean;
  /** Returns the client that sends a member's writes. The default does not retry. */
  createClient?: (member: ApiMember) => ApiClient;
}

export interface Workload {
  admin: ApiMember;
  ledger: Ledger;
  /** Starts incidents until `isFinished`, and resolves once every write is acknowledged. */
  runUntil: (isFinished: () => boolean) => Promise<void>;
}

export async function createWorkload(
  server: ApiServer,
  { groupCount, hasPhotos = true, createClient = ({ client }) => client }: WorkloadOptions,
): Promise<Workload> {
  const ledger = new Ledger();
  const admin = await createAdmin(server);
  const { client } = admin;
  // All groups share these, so their writes contend for the same rows.
  const occupancy = await createOccupancy(client, { name: 'Library', address: '1 Main Street' });
  const apparatus = await createApparatus(client, { unitNumber: 'Engine 1', kind: 'Engine' });
  const itemIds: string[] = [];
  for (const name of ['Axe', 'Radio']) {
    itemIds.push((await createEquipmentItem(client, apparatus.id, { name })).id);
  }

  async function createWriter(role: Role) {
    const user = await createMember(admin, role);
    return new Writer(createClient(user), user.member.id, ledger);
  }

  const createGroup = async (): Promise<Group> => ({
    dispatcher: await createWriter('dispatcher'),
    author: await createWriter('responder'),
    driver: await createWriter('responder'),
    inspector: await createWriter('responder'),
    lastResponder: await createWriter('responder'),
  });

  async function runIncident(group: Group) {
    const { dispatcher, author, driver, inspector, lastResponder } = group;
    const id = await dispatcher.openIncident();
    await Promise.all(
      Object.values(group).map(async (writer) => {
        await writer.changeStatus(id, 'responding');
        await writer.changeStatus(id, 'on_scene');
        if (writer !== lastResponder) await writer.changeStatus(id, 'cleared');
      }),
    );
    const writeReport = async () =>
      author.writeReport(id, hasPhotos ? [await author.uploadPhoto()] : []);
    await Promise.all([
      dispatcher.closeIncident(id, [lastResponder.memberId]),
      writeReport(),
      driver.checkEquipment(apparatus.id, itemIds),
      inspector.recordInspection(occupancy.id),
    ]);
  }

  const groups: Group[] = [];
  while (groups.length < groupCount) groups.push(await createGroup());

  async function runUntil(isFinished: () => boolean) {
    await Promise.all(
      groups.map(async (group) => {
        while (!isFinished()) await runIncident(group);
      }),
    );
  }

  return { admin, ledger, runUntil };
}
