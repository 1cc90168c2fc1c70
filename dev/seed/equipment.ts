import { createEquipmentCheck, createEquipmentItem } from '@/api/equipment';
import type { Apparatus, EquipmentItem } from '@/api/schema';
import type { CheckEntry } from '@/lib/equipment-checks';
import { DAY_MS } from '@/lib/instants';

import type { DemoDepartment } from './department';

const CHECK_INTERVAL_DAYS = 7;
const MILES_PER_WEEK = 37;

interface DemoInventory {
  items: [name: string, serial?: string][];
  odometer: number;
  daysSinceCheck: number;
  /** The findings of the latest check, by item name. */
  defects?: Record<string, CheckEntry>;
}

const INVENTORIES: Partial<Record<string, DemoInventory>> = {
  'Engine 1': {
    odometer: 48_210,
    daysSinceCheck: 2,
    items: [
      ['SCBA, officer seat', 'SC-20418'],
      ['SCBA, rear left', 'SC-20419'],
      ['SCBA, rear right', 'SC-20423'],
      ['Thermal imaging camera', 'TIC-7731'],
      ['Four-gas meter', 'GM-55102'],
      ['Portable radio', 'R-1101'],
      ['Halligan bar'],
      ['Flat-head axe'],
      ['Attack line, 200 ft'],
      ['Hydrant wrench'],
      ['Extension ladder, 24 ft', 'L-2407'],
      ['Ventilation fan', 'VF-3308'],
      ['Dry chemical extinguisher'],
      ['AED', 'AED-90214'],
    ],
    defects: {
      'Thermal imaging camera': { result: 'defective', note: 'Battery dies in ten minutes' },
    },
  },
  'Ladder 2': {
    odometer: 31_764,
    daysSinceCheck: 4,
    items: [
      ['SCBA, officer seat', 'SC-20431'],
      ['Vent saw', 'VS-4410'],
      ['Roof ladder, 16 ft', 'L-1602'],
      ['Pike pole, 8 ft'],
      ['Rescue rope, 200 ft'],
      ['Salvage covers'],
    ],
  },
  'Medic 1': {
    odometer: 72_905,
    daysSinceCheck: 1,
    items: [
      ['Cardiac monitor', 'CM-66120'],
      ['Stretcher', 'ST-8841'],
      ['Portable oxygen'],
      ['Suction unit', 'SU-1290'],
      ['Trauma bag'],
      ['Backboard'],
    ],
  },
  'Tanker 3': {
    odometer: 22_148,
    daysSinceCheck: 9,
    items: [['Folding tank, 2,100 gal'], ['Hard suction hose'], ['Strainer'], ['Wheel chocks']],
    defects: {
      'Wheel chocks': { result: 'missing', note: 'Last seen at the Mill Road fill site' },
    },
  },
  'Brush 4': {
    odometer: 18_530,
    daysSinceCheck: 12,
    items: [['Backpack pump'], ['Chainsaw', 'CS-2716'], ['Fire rake'], ['Drip torch']],
  },
  'Utility 5': {
    odometer: 56_012,
    daysSinceCheck: 3,
    items: [['Submersible pump', 'SP-3054'], ['Absorbent'], ['Traffic cones']],
  },
};

export async function seedEquipment(
  { admin, otherResponders }: DemoDepartment,
  { id, unitNumber }: Apparatus,
) {
  const inventory = INVENTORIES[unitNumber];
  if (!inventory) return;

  const items: EquipmentItem[] = [];
  for (const [name, serial] of inventory.items) {
    items.push(await createEquipmentItem(admin.client, id, { name, serial }));
  }

  for (const [weeksAgo, { client }] of [...otherResponders.slice(0, 4).entries()].reverse()) {
    const defects = weeksAgo === 0 ? inventory.defects : undefined;
    await createEquipmentCheck(client, id, {
      ageMs: (inventory.daysSinceCheck + weeksAgo * CHECK_INTERVAL_DAYS) * DAY_MS,
      odometer: inventory.odometer - weeksAgo * MILES_PER_WEEK,
      items: items.map((item) => ({ itemId: item.id, result: 'ok', ...defects?.[item.name] })),
    });
  }
}
