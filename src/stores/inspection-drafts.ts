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
  /** Replaces `edit` from a new inspection's first save until the server acknowledges it. */
  createEdit?: InspectionEdit;
}

export interface InspectionSave extends InspectionMergeBases {
  /** The inspection as the phone shows it until the server has stored it. */
  inspection: Inspection;
  /** Null creates the inspection. */
  changes: UpdateInspectionRequest | null;
  /**
   * A create's changes since the first attempted save, which the server may have stored. Null for
   * that first save. A create that an earlier app version stored lacks it, and sends every field.
   */
  createChanges?: UpdateInspectionRequest | null;
}

export interface InspectionMutationPayloads {
  inspectionSave: InspectionSave;
}

interface InspectionDraftsState {
  drafts: InspectionDraft[];
}

/** Drops the acknowledged saves from `draft`. Repeating them would undo other members' edits. */
export function rebaseDraft(draft: InspectionDraft, base: InspectionContent): InspectionDraft {
  return { ...draft, edit: { base, changes: {} }, createEdit: undefined };
}

/** A new inspection of version 1 does not record its saves, so its next one sends every field. */
function migrateFromVersion1(storedState: unknown): InspectionDraftsState {
  const drafts = (storedState as InspectionDraftsState).drafts.map((draft) => {
    const content = draft.values as InspectionContent;
    return draft.edit ? draft : { ...draft, createEdit: { base: content, changes: content } };
  });
  return { drafts };
}

export function createInspectionDrafts(storage: KeyValueStorage) {
  const store = createPersistedStore<InspectionDraftsState>(storage, {
    name: 'inspection-drafts',
    version: 2,
    migrate: migrateFromVersion1,
    initialState: { drafts: [] },
  });
  const listOtherDrafts = (id: string) =>
    store.getState().drafts.filter(({ record }) => record.id !== id);
  const getDraft = (id: string) => store.getState().drafts.find(({ record }) => record.id === id);

  return {
    store,
    getDraft,
    /** Returns the current state of `opened`, whose saves can be acknowledged in an open form. */
    getLatestDraft(opened: InspectionDraft): InspectionDraft {
      const edit = opened.edit ?? opened.createEdit;
      return getDraft(opened.record.id) ?? (edit ? rebaseDraft(opened, edit.base) : opened);
    },
    setDraft: (draft: InspectionDraft) =>
      store.setState({ drafts: [draft, ...listOtherDrafts(draft.record.id)] }),
    deleteDraft: (id: string) => store.setState({ drafts: listOtherDrafts(id) }),
  };
}
