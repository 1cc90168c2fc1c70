import { createMaintenanceEntry } from '@/api/maintenance';
import type { Apparatus } from '@/api/schema';
import { DAY_MS, toZonedDate } from '@/lib/instants';

import type { ApiMember } from '../api-users';
import { DEMO_TIME_ZONE } from './department';

const LOGS: Partial<Record<string, { daysAgo: number; description: string; cost?: number }[]>> = {
  'Engine 1': [
    { daysAgo: 5, description: 'Oil and filter change, chassis greased', cost: 412.5 },
    { daysAgo: 74, description: 'Annual pump test, passed at 1,500 gpm', cost: 650 },
    { daysAgo: 190, description: 'Replaced both front tires', cost: 1874.2 },
    { daysAgo: 420, description: 'Rebuilt the tank-to-pump valve', cost: 935 },
  ],
  'Ladder 2': [{ daysAgo: 48, description: 'Aerial inspection and load test', cost: 1450 }],
  'Medic 1': [{ daysAgo: 21, description: 'Front brake pads and rotors', cost: 786.4 }],
  'Tanker 3': [
    { daysAgo: 3, description: 'Dump valve leaking. At the shop, waiting for a seal kit.' },
  ],
};

export async function seedMaintenance({ client }: ApiMember, { id, unitNumber }: Apparatus) {
  for (const { daysAgo, ...fields } of LOGS[unitNumber] ?? []) {
    const date = toZonedDate(Date.now() - daysAgo * DAY_MS, DEMO_TIME_ZONE);
    await createMaintenanceEntry(client, id, { ...fields, date });
  }
}
