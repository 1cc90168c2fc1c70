/** Turns an inspection's draft into queued saves. */

import type { InspectionContent } from '@/api/schema';
import { pickChangedFields } from '@/lib/changed-fields';
import { pickInspectionContent } from '@/lib/inspection-form';
import { listLineKeys } from '@/lib/line-merge';
import { mergeIdEdits } from '@/lib/selection';
import type { DepartmentServices } from '@/services/department';
import type {
  InspectionDraft,
  InspectionEdit,
  InspectionMergeBases,
} from '@/stores/inspection-drafts';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

export function getInspectionRecordKey(inspectionId: string): string {
  return `inspection:${inspectionId}`;
}

export function listQueuedSaves({ syncQueue }: DepartmentServices, inspectionId: string) {
  return syncQueue.store
    .getState()
    .mutations.filter((mutation) => isMutationOfKind(mutation, 'inspectionSave'))
    .filter(({ recordKey }) => recordKey === getInspectionRecordKey(inspectionId));
}

function removeUnsendableSaves({ syncQueue }: DepartmentServices, inspectionId: string) {
  syncQueue.removeMutations(
    ({ recordKey, status }) =>
      recordKey === getInspectionRecordKey(inspectionId) && status !== 'pending',
  );
}

/**
 * Returns the merge base of a save that turns `previousKeys` into `keys`. The server may have any
 * earlier save, so the keys that this one removes join `baseKeys`, and those that it adds leave it.
 */
function updateBaseKeys(baseKeys: string[] | undefined, previousKeys: string[], keys: string[]) {
  return baseKeys && mergeIdEdits(keys, previousKeys, baseKeys);
}

function buildMergeBases(edit: InspectionEdit, content: InspectionContent): InspectionMergeBases {
  const { base, changes } = edit;
  const violationKeys = listLineKeys(base.violations);
  return {
    basePhotoKeys: updateBaseKeys(
      'photoKeys' in changes ? edit.basePhotoKeys : base.photoKeys,
      base.photoKeys,
      content.photoKeys,
    ),
    baseViolationKeys: updateBaseKeys(
      'violations' in changes ? edit.baseViolationKeys : violationKeys,
      violationKeys,
      listLineKeys(content.violations),
    ),
  };
}

/** Returns the edit that the next save extends, unless no save can have reached the server. */
function findPreviousEdit(department: DepartmentServices, draft: InspectionDraft) {
  const isFirstSaveUnattempted = listQueuedSaves(department, draft.record.id).some(
    ({ payload, wasAttempted }) => payload.createChanges === null && !wasAttempted,
  );
  return draft.edit ?? (isFirstSaveUnattempted ? undefined : draft.createEdit);
}

/** Queues `content`, the validated form of `draft.values`. Each save includes the earlier ones. */
export function enqueueInspectionSave(
  department: DepartmentServices,
  draft: InspectionDraft,
  content: InspectionContent,
): void {
  const { record } = draft;
  const previous = findPreviousEdit(department, draft);
  const changes = previous
    ? { ...previous.changes, ...pickChangedFields(previous.base, content) }
    : null;
  const bases = previous && buildMergeBases(previous, content);
  const edit = { base: content, changes: changes ?? {}, ...bases };
  department.inspectionDrafts.setDraft({
    ...draft,
    hasUnsavedEdits: false,
    ...(draft.edit ? { edit } : { createEdit: edit }),
  });
  removeUnsendableSaves(department, record.id);
  department.syncQueue.enqueueMutation(
    department.departmentId,
    {
      kind: 'inspectionSave',
      label: t('inspections.saveLabel', { name: record.occupancyName }),
      recordKey: getInspectionRecordKey(record.id),
      payload: {
        inspection: { ...record, ...content },
        ...(draft.edit ? { changes } : { changes: null, createChanges: changes }),
        ...bases,
      },
    },
    { replacesPrevious: true },
  );
}

/** Deletes the input that is not queued. A pending save is still sent, with its photos. */
export function discardInspectionDraft(department: DepartmentServices, inspectionId: string): void {
  const { inspectionDrafts, mediaUploads } = department;
  removeUnsendableSaves(department, inspectionId);
  const draft = inspectionDrafts.getDraft(inspectionId);
  const pendingSaves = listQueuedSaves(department, inspectionId);
  const queuedKeys = pendingSaves.flatMap(({ payload }) => payload.inspection.photoKeys);
  for (const key of draft?.values.photoKeys ?? []) {
    if (!queuedKeys.includes(key)) void mediaUploads.cancelUpload(key);
  }

  const pendingSave = pendingSaves.at(-1);
  if (draft && pendingSave) {
    const values = pickInspectionContent(pendingSave.payload.inspection);
    inspectionDrafts.setDraft({ ...draft, values, hasUnsavedEdits: false });
  } else {
    inspectionDrafts.deleteDraft(inspectionId);
  }
}
