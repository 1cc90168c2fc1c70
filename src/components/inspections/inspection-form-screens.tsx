import { useState } from 'react';

import type { Inspection } from '@/api/schema';
import { QueryFormScreen } from '@/components/common/query-content';
import { UnavailableScreen } from '@/components/common/unavailable-screen';
import { useDraftFormKey } from '@/hooks/common/use-draft-form-key';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useNewInspectionDraft } from '@/hooks/inspections/use-inspection-drafts';
import { useInspection } from '@/hooks/inspections/use-inspections';
import { useOccupancy } from '@/hooks/occupancies/use-occupancies';
import { pickInspectionContent } from '@/lib/inspection-form';
import { getInspectionOccupancy, type OccupancySummary } from '@/lib/occupancies';
import type { InspectionDraft } from '@/stores/inspection-drafts';
import { t } from '@/translations';

import { InspectionForm } from './inspection-form';

function useInspectionFormKey(): number {
  return useDraftFormKey(useDepartmentServices().inspectionDrafts.store);
}

export function NewInspectionScreen({ occupancyId }: { occupancyId: string }) {
  const { query, summary } = useOccupancy(occupancyId);
  const formKey = useInspectionFormKey();
  return (
    <QueryFormScreen
      title={t('inspections.new')}
      query={{ data: summary, error: query.error, refetch: query.refetch }}
    >
      {(occupancy) => <NewInspectionForm key={formKey} occupancy={occupancy} />}
    </QueryFormScreen>
  );
}

export function FollowUpInspectionScreen({ previousId }: { previousId: string }) {
  const formKey = useInspectionFormKey();
  return (
    <QueryFormScreen title={t('inspections.followUp.title')} query={useInspection(previousId)}>
      {(previous) => (
        <NewInspectionForm
          key={formKey}
          occupancy={getInspectionOccupancy(previous)}
          previous={previous}
        />
      )}
    </QueryFormScreen>
  );
}

export function EditInspectionScreen({ id }: { id: string }) {
  return <EditInspectionForm key={useInspectionFormKey()} id={id} />;
}

/** A stored draft opens without the server's record, which may not exist. */
function EditInspectionForm({ id }: { id: string }) {
  const { inspectionDrafts } = useDepartmentServices();
  const [storedDraft] = useState(() => inspectionDrafts.getDraft(id));
  return storedDraft ? <InspectionForm baseDraft={storedDraft} /> : <SavedInspectionForm id={id} />;
}

function NewInspectionForm({
  occupancy,
  previous,
}: {
  occupancy: OccupancySummary;
  previous?: Inspection;
}) {
  return <InspectionForm baseDraft={useNewInspectionDraft(occupancy, previous)} />;
}

function SavedInspectionForm({ id }: { id: string }) {
  return (
    <QueryFormScreen title={t('inspections.edit')} query={useInspection(id)}>
      {(inspection) =>
        inspection.canEdit ? (
          <InspectionForm baseDraft={buildEditDraft(inspection)} />
        ) : (
          <UnavailableScreen title={t('inspections.edit')} reason="noPermission" />
        )
      }
    </QueryFormScreen>
  );
}

function buildEditDraft(inspection: Inspection): InspectionDraft {
  const content = pickInspectionContent(inspection);
  return {
    record: inspection,
    values: content,
    hasUnsavedEdits: false,
    edit: { base: content, changes: {} },
  };
}
