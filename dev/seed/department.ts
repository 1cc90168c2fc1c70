import { updateMember } from '@/api/members';
import type { Role } from '@/api/schema';
import { createStation } from '@/api/stations';

import { type ApiMember, type ApiServer, createAdmin, createMember } from '../api-users';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';

export const DEMO_TIME_ZONE = 'America/Chicago';

const OTHER_RESPONDERS = [
  { name: 'Maya Okafor', rank: 'Captain' },
  { name: 'Ren Tanaka', rank: 'Lieutenant' },
  { name: 'Dana Brandt', rank: 'Engineer' },
  { name: 'Ana Silva', rank: 'Firefighter/EMT' },
  { name: 'Owen Kowalski', rank: 'Firefighter' },
  { name: 'Priya Raman', rank: 'Paramedic' },
  { name: 'Luis Ortega', rank: 'Firefighter' },
  { name: 'Tess Vang', rank: 'Probationary firefighter' },
];

const SECOND_STATION_MEMBERS = ['Ren Tanaka', 'Owen Kowalski', 'Priya Raman', 'Tess Vang'];

export interface DemoDepartment {
  admin: ApiMember;
  dispatcher: ApiMember;
  trainingOfficer: ApiMember;
  /** The member behind the responder's test login. */
  responder: ApiMember;
  otherResponders: ApiMember[];
}

export async function seedDepartment(server: ApiServer): Promise<DemoDepartment> {
  const admin = await createAdmin(
    server,
    { name: 'Larch Hollow Fire', timeZone: DEMO_TIME_ZONE },
    { name: 'Carla Whitfield', email: DEMO_LOGINS.admin, password: DEMO_PASSWORD },
  );

  const mainStation = await createStation(admin.client, { name: 'Station 1' });
  const secondStation = await createStation(admin.client, { name: 'Station 2' });
  let nextPhoneSuffix = 110;

  async function completeProfile(user: ApiMember, rank: string): Promise<ApiMember> {
    const station = SECOND_STATION_MEMBERS.includes(user.member.name) ? secondStation : mainStation;
    const member = await updateMember(admin.client, user.member.id, {
      rank,
      stationId: station.id,
      phone: `(715) 555-0${nextPhoneSuffix++}`,
    });
    return { ...user, member };
  }

  async function addMember(role: Role, name: string, rank: string, email = DEMO_LOGINS[role]) {
    return completeProfile(
      await createMember(admin, role, { name, email, password: DEMO_PASSWORD }),
      rank,
    );
  }

  return {
    admin: await completeProfile(admin, 'Chief'),
    dispatcher: await addMember('dispatcher', 'Sam Novak', 'Senior dispatcher'),
    trainingOfficer: await addMember('training_officer', 'Eli Thornton', 'Assistant chief'),
    responder: await addMember('responder', 'Jo Lindqvist', 'Firefighter'),
    otherResponders: await Promise.all(
      OTHER_RESPONDERS.map(({ name, rank }) =>
        addMember('responder', name, rank, `${name.replace(' ', '.')}@example.org`),
      ),
    ),
  };
}
