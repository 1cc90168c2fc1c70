import type { KeyValueStorage } from '@/adapters/storage';
import type { CheckEntries, CheckFormInput } from '@/lib/equipment-checks';

import { createPersistedStore } from './persisted-store';

export interface EquipmentCheckDraft extends CheckFormInput {
  startedAt: number;
  entries: CheckEntries;
}

/** Holds each unfinished check from its first edit, so that it survives the app being killed. */
export function createEquipmentCheckDrafts(storage: KeyValueStorage) {
  const store = createPersistedStore<{
    byApparatusId: Partial<Record<string, EquipmentCheckDraft>>;
  }>(storage, { name: 'equipment-check-drafts', version: 1, initialState: { byApparatusId: {} } });

  function getDraft(apparatusId: string): EquipmentCheckDraft {
    const emptyDraft = { startedAt: Date.now(), entries: {}, odometer: '', notes: '' };
    return store.getState().byApparatusId[apparatusId] ?? emptyDraft;
  }

  function setDraft(apparatusId: string, draft: EquipmentCheckDraft | undefined) {
    store.setState(({ byApparatusId }) => ({
      byApparatusId: { ...byApparatusId, [apparatusId]: draft },
    }));
  }

  return {
    store,

    setFields(apparatusId: string, fields: CheckFormInput) {
      setDraft(apparatusId, { ...getDraft(apparatusId), ...fields });
    },

    mergeEntries(apparatusId: string, entries: CheckEntries) {
      const draft = getDraft(apparatusId);
      setDraft(apparatusId, { ...draft, entries: { ...draft.entries, ...entries } });
    },

    deleteDraft: (apparatusId: string) => setDraft(apparatusId, undefined),
  };
}
