import type { ApiClient } from '@/api/client';
import { createInspection, updateInspection } from '@/api/inspections';
import type { Inspection, InspectionContent } from '@/api/schema';
import { patchChangedFields, pickChangedFields } from '@/lib/changed-fields';
import { pickInspectionContent } from '@/lib/inspection-form';
import type { DepartmentServices } from '@/services/department';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import type { InspectionDraft } from '@/stores/inspection-drafts';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

import { cacheInspection } from './inspection-cache';

export function getInspectionRecordKey(inspectionId: string): string {
  return `inspection:${inspectionId}`;
}

function listQueuedSaves({ syncQueue }: DepartmentServices, inspectionId: string) {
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

/** Queues `content`, the validated form of `draft.values`. Each save includes the earlier ones. */
export function enqueueInspectionSave(
  department: DepartmentServices,
  draft: InspectionDraft,
  content: InspectionContent,
): void {
  const { record } = draft;
  const changes = draft.edit && {
    ...draft.edit.changes,
    ...pickChangedFields(draft.edit.base, content),
  };
  department.inspectionDrafts.setDraft({
    ...draft,
    hasUnsavedEdits: false,
    edit: changes && { base: content, changes },
  });
  removeUnsendableSaves(department, record.id);
  department.syncQueue.enqueueMutation(
    department.departmentId,
    {
      kind: 'inspectionSave',
      label: t('inspections.saveLabel', { name: record.occupancyName }),
      recordKey: getInspectionRecordKey(record.id),
      payload: { inspection: { ...record, ...content }, changes },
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

async function sendNewInspection(client: ApiClient, inspection: Inspection): Promise<Inspection> {
  const { id, occupancyId, previousInspectionId } = inspection;
  const content = pickInspectionContent(inspection);
  const stored = await createInspection(client, {
    id,
    occupancyId,
    previousInspectionId,
    ...content,
  });
  return patchChangedFields(stored, content, (changes) => updateInspection(client, id, changes));
}

export const inspectionSaveHandler: MutationHandler<'inspectionSave'> = {
  isReady: ({ payload }, { mediaUploads }) =>
    mediaUploads.areUploaded(payload.inspection.photoKeys),

  async send({ payload: { inspection, changes } }, department) {
    const { client, queryClient, inspectionDrafts } = department;
    const { id } = inspection;
    const saved = await (changes
      ? updateInspection(client, id, changes)
      : sendNewInspection(client, inspection));
    cacheInspection(queryClient, saved);

    const hasLaterInput =
      inspectionDrafts.getDraft(id)?.hasUnsavedEdits || listQueuedSaves(department, id).length > 1;
    if (!hasLaterInput) inspectionDrafts.deleteDraft(id);
  },
};
