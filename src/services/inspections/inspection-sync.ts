/** Sends an inspection's queued saves. */

import type { ApiClient } from '@/api/client';
import { createInspection, fetchInspection, updateInspection } from '@/api/inspections';
import type { Inspection, UpdateInspectionRequest } from '@/api/schema';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { pickInspectionContent } from '@/lib/inspection-form';
import { mergeLineEdits } from '@/lib/line-merge';
import { mergeIdEdits } from '@/lib/selection';
import type { MutationHandler } from '@/services/sync/mutation-handlers';
import {
  type InspectionMergeBases,
  type InspectionSave,
  rebaseDraft,
} from '@/stores/inspection-drafts';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { cacheInspection } from './inspection-cache';
import { listQueuedSaves } from './inspection-queue';

/** A repeated create returns the stored inspection, which another member may have edited since. */
async function sendNewInspection(client: ApiClient, save: InspectionSave): Promise<Inspection> {
  const { id, occupancyId, previousInspectionId } = save.inspection;
  const content = pickInspectionContent(save.inspection);
  const { createChanges = content } = save;
  const stored = await createInspection(client, {
    id,
    occupancyId,
    previousInspectionId,
    ...content,
  });
  const needsPatch =
    createChanges && hasChanges(pickChangedFields<UpdateInspectionRequest>(stored, createChanges));
  return needsPatch ? sendChanges(client, id, createChanges, save) : stored;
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

  async send({ payload }, department) {
    const { client, queryClient, inspectionDrafts } = department;
    const { inspection, changes } = payload;
    const { id } = inspection;
    const saved = await (changes
      ? sendChanges(client, id, changes, payload)
      : sendNewInspection(client, payload));
    cacheInspection(queryClient, saved);

    if (listQueuedSaves(department, id).length > 1) return;
    const draft = inspectionDrafts.getDraft(id);
    if (!draft?.hasUnsavedEdits) return inspectionDrafts.deleteDraft(id);
    inspectionDrafts.setDraft(rebaseDraft(draft, pickInspectionContent(inspection)));
  },
};
