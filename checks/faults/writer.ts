import { randomUUID } from 'node:crypto';

import { drawPng } from '@dev/images';

import type { ApiClient } from '@/api/client';
import { createEquipmentCheck } from '@/api/equipment';
import { changeStatus, closeIncident, createIncident } from '@/api/incidents';
import { createInspection } from '@/api/inspections';
import { uploadMedia } from '@/api/media';
import { createReport, saveReport, submitReport } from '@/api/reports';
import type { ResponderState } from '@/api/schema';

import type { Ledger } from './ledger';

export const STREET_NAME = 'Alder';

/** How often a write is sent twice at once, as when a retry races with a slow first attempt. */
const DUPLICATE_PROBABILITY = 0.05;
const SAVES_PER_REPORT = 2;
const PHOTO_FILE = new File([drawPng(64, 48)], 'photo.png', { type: 'image/png' });

/** One member's phone. It enters each acknowledged write in the ledger. */
export class Writer {
  constructor(
    private readonly client: ApiClient,
    readonly memberId: string,
    private readonly ledger: Ledger,
  ) {}

  async openIncident(): Promise<string> {
    const id = randomUUID();
    const address = `${this.ledger.writeCount + 1} ${STREET_NAME} Street`;
    await this.sendWrite('incidents', () =>
      createIncident(this.client, { id, type: 'fire', address }),
    );
    this.ledger.expectRow('incidents', id, address, this.memberId);
    this.expectActivity('incident_opened', id);
    return id;
  }

  async changeStatus(incidentId: string, state: ResponderState) {
    const id = randomUUID();
    await this.sendWrite('statusChanges', () =>
      changeStatus(this.client, incidentId, { id, state }),
    );
    this.ledger.expectRow('statusChanges', id, incidentId, this.memberId, state);
    this.expectActivity(`responder_${state}`, incidentId);
  }

  async closeIncident(id: string, unclearedMemberIds: string[]) {
    await this.sendWrite('closes', () => closeIncident(this.client, id, true));
    this.ledger.expectRow('closedIncidents', id);
    this.expectActivity('incident_closed', id);
    for (const memberId of unclearedMemberIds) {
      this.ledger.expectRow('forcedClears', id, memberId);
      this.expectActivity('responder_force_cleared', id);
    }
  }

  async uploadPhoto(): Promise<string> {
    const key = randomUUID();
    await this.sendWrite('photos', () => uploadMedia(this.client, { key, file: PHOTO_FILE }));
    this.ledger.expectRow('photos', key, this.memberId);
    return key;
  }

  /** Starts, saves and submits a report. Its final version shows that each applied once. */
  async writeReport(incidentId: string, photoKeys: string[]) {
    const id = randomUUID();
    await this.sendWrite('reportStarts', () => createReport(this.client, { id, incidentId }));
    let version = 1;
    let narrative = '';
    for (; version <= SAVES_PER_REPORT; version++) {
      narrative = `The narrative of report ${id}, saved at version ${version}.`;
      const body = { version, narrative, photoKeys, personnelIds: [this.memberId] };
      await this.sendWrite('reportSaves', () => saveReport(this.client, id, body));
    }
    await this.sendWrite('reportSubmits', () => submitReport(this.client, id, version));

    this.ledger.expectRow('reports', id, incidentId, version + 1, 'submitted', narrative);
    for (const key of photoKeys) this.ledger.expectRow('photoReferences', key, id);
    // Saves within 10 minutes share one entry.
    for (const action of ['started', 'saved', 'submitted']) {
      this.expectActivity(`report_${action}`, id);
    }
  }

  async checkEquipment(apparatusId: string, itemIds: string[]) {
    const id = randomUUID();
    const items = itemIds.map((itemId) => ({ itemId, result: 'ok' as const }));
    await this.sendWrite('equipmentChecks', () =>
      createEquipmentCheck(this.client, apparatusId, { id, items }),
    );
    this.ledger.expectRow('equipmentChecks', id, apparatusId, items.length);
    for (const itemId of itemIds) this.ledger.expectRow('equipmentCheckItems', id, itemId);
    this.expectActivity('equipment_checked', apparatusId);
  }

  async recordInspection(occupancyId: string) {
    const id = randomUUID();
    await this.sendWrite('inspections', () =>
      createInspection(this.client, { id, occupancyId, date: '2026-03-01', result: 'pass' }),
    );
    this.ledger.expectRow('inspections', id, occupancyId);
    this.expectActivity('inspection_recorded', id);
  }

  private async sendWrite(kind: string, sendRequest: () => Promise<unknown>) {
    const requestCount = Math.random() < DUPLICATE_PROBABILITY ? 2 : 1;
    await Promise.all(Array.from({ length: requestCount }, sendRequest)).catch((cause: Error) => {
      throw new Error(`a write of kind ${kind} failed: ${cause.message}`, { cause });
    });
    this.ledger.countWrite(kind);
  }

  private expectActivity(action: string, entityId: string) {
    this.ledger.expectRow('activityEntries', action, entityId, this.memberId);
  }
}
