import type { KeyValueStorage } from '@/adapters/storage';
import type { Inspection, InspectionContent, UpdateInspectionRequest } from '@/api/schema';
import type { InspectionFormValues } from '@/lib/inspection-form';

import { createPersistedStore } from './persisted-store';

/**
 * What a save's `changes` are compared with to find the added and removed entries. A save that an
 * earlier app version stored lacks them, and replaces the server's value.
 */
export interface InspectionMergeBases {
  basePhotoKeys?: string[];
  /** The `listLineKeys` of the violations. */
  baseViolationKeys?: string[];
}

/** The bases are those of the last save. */
export interface InspectionEdit extends InspectionMergeBases {
  /** The content that `values` started from. */
  base: InspectionContent;
  /** The changes of earlier saves, which `base` includes and the server may lack. */
  changes: UpdateInspectionRequest;
}

/** A form's input. It is kept from the first edit until the server has acknowledged it. */
export interface InspectionDraft {
  /** The fields that the form does not edit. */
  record: Omit<Inspection, keyof InspectionContent>;
  values: InspectionFormValues;
  /** Whether `values` was edited after the last save. */
  hasUnsavedEdits: boolean;
  /** Null for an inspection that the server may not have yet. */
  edit: InspectionEdit | null;
}

export interface InspectionMutationPayloads {
  inspectionSave: InspectionMergeBases & {
    /** The inspection as the phone shows it until the server has stored it. */
    inspection: Inspection;
    /** Null creates the inspection. */
    changes: UpdateInspectionRequest | null;
  };
}

export function createInspectionDrafts(storage: KeyValueStorage) {
  const store = createPersistedStore<{ drafts: InspectionDraft[] }>(storage, {
    name: 'inspection-drafts',
    version: 1,
    initialState: { drafts: [] },
  });
  const listOtherDrafts = (id: string) =>
    store.getState().drafts.filter(({ record }) => record.id !== id);

  return {
    store,
    getDraft: (id: string) => store.getState().drafts.find(({ record }) => record.id === id),
    setDraft: (draft: InspectionDraft) =>
      store.setState({ drafts: [draft, ...listOtherDrafts(draft.record.id)] }),
    deleteDraft: (id: string) => store.setState({ drafts: listOtherDrafts(id) }),
  };
}
