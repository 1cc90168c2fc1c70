import { randomUUID } from 'node:crypto';

import type { EquipmentItem } from '@/api/schema';

import { addApparatus } from './apparatus-records';
import { buildPage, getCurrentTime } from './fake-server/responses';
import { createTestDepartment } from './render-app';

/** Creates a department with the apparatus `E1`, and fixed responses for its logs. */
export async function createApparatusDepartment({ itemCount = 0 } = {}) {
  const context = await createTestDepartment();
  const apparatus = await addApparatus(context.admin);
  const items = Array.from({ length: itemCount }, (_, index): EquipmentItem => ({
    id: randomUUID(),
    apparatusId: apparatus.id,
    name: `Item ${index + 1}`,
    serial: null,
    lastCheckedAt: null,
    createdAt: getCurrentTime(),
  }));

  const { router } = context.server;
  router.addRoute('get', '/apparatus/{id}/equipment', ({ query }) => buildPage(items, query));
  router.addRoute('get', '/apparatus/{id}/defects', () => buildPage([]));
  router.addRoute('get', '/apparatus/{id}/checks', () => buildPage([]));
  router.addRoute('get', '/apparatus/{id}/incidents', () => buildPage([]));
  router.addRoute('get', '/apparatus/{id}/maintenance', () => ({
    items: [],
    nextCursor: null,
    yearlyTotals: [],
  }));
  router.addRoute('get', '/apparatus/{id}/removal-preview', () => ({
    isUsed: false,
    equipmentItemCount: itemCount,
    equipmentCheckCount: 0,
    maintenanceEntryCount: 0,
  }));
  return { ...context, apparatus, items };
}
