import type { ApiClient } from '@/api/client';
import { createInspection, fetchInspection, updateInspection } from '@/api/inspections';
import type { Inspection, InspectionContent, UpdateInspectionRequest } from '@/api/schema';
import { patchChangedFields, pickChangedFields } from '@/lib/changed-fields';
import { pickInspectionContent } from '@/lib/inspection-form';
import { listLineKeys, mergeLineEdits } from '@/lib/line-merge';
import { mergeIdEdits } from '@/lib/selection';
import type { DepartmentServices } from '@/services/department';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import type {
  InspectionDraft,
  InspectionEdit,
  InspectionMergeBases,
} from '@/stores/inspection-drafts';
import { isMutationOfKind } from '@/stores/sync-queue';
import { showToast } from '@/stores/toasts';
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
  const bases = draft.edit && buildMergeBases(draft.edit, content);
  department.inspectionDrafts.setDraft({
    ...draft,
    hasUnsavedEdits: false,
    edit: changes && { base: content, changes, ...bases },
  });
  removeUnsendableSaves(department, record.id);
  department.syncQueue.enqueueMutation(
    department.departmentId,
    {
      kind: 'inspectionSave',
      label: t('inspections.saveLabel', { name: record.occupancyName }),
      recordKey: getInspectionRecordKey(record.id),
      payload: { inspection: { ...record, ...content }, changes, ...bases },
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

/** PATCH replaces the photos and the violations, which another member may have changed since. */
async function sendChanges(
  client: ApiClient,
  id: string,
  changes: UpdateInspectionRequest,
  { basePhotoKeys, baseViolationKeys }: InspectionMergeBases,
): Promise<Inspection> {
  const { photoKeys, violations } = changes;
  const hasViolations = typeof violations === 'string';
  if (!photoKeys && !hasViolations) return updateInspection(client, id, changes);

  const latest = await fetchInspection(client, id);
  const merged = { ...changes };
  if (photoKeys && basePhotoKeys) {
    merged.photoKeys = mergeIdEdits(basePhotoKeys, photoKeys, latest.photoKeys);
  }
  if (hasViolations && baseViolationKeys) {
    merged.violations = mergeLineEdits(baseViolationKeys, violations, latest.violations);
  }
  const saved = await updateInspection(client, id, merged);
  if (merged.violations !== violations) {
    showToast(t('inspections.violationsMerged', { name: saved.occupancyName }));
  }
  return saved;
}

export const inspectionSaveHandler: MutationHandler<'inspectionSave'> = {
  isReady: ({ payload }, { mediaUploads }) =>
    mediaUploads.areUploaded(payload.inspection.photoKeys),

  async send({ payload: { inspection, changes, ...bases } }, department) {
    const { client, queryClient, inspectionDrafts } = department;
    const { id } = inspection;
    const saved = await (changes
      ? sendChanges(client, id, changes, bases)
      : sendNewInspection(client, inspection));
    cacheInspection(queryClient, saved);

    if (listQueuedSaves(department, id).length > 1) return;
    const draft = inspectionDrafts.getDraft(id);
    if (!draft?.hasUnsavedEdits) return inspectionDrafts.deleteDraft(id);
    // Repeating this save with the next one would overwrite other members' changes in between.
    const edit = { base: pickInspectionContent(inspection), changes: {} };
    inspectionDrafts.setDraft({ ...draft, edit });
  },
};
