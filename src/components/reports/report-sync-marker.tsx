import { useStore } from 'zustand';

import { PendingMarker } from '@/components/sync/pending-marker';
import { Text } from '@/components/ui/text';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useMediaUploads } from '@/hooks/media/use-media-uploads';
import { isReportMutation } from '@/services/reports/report-queue';
import { t } from '@/translations';

/** Marks the row of a report that has pending mutations, and says when a photo is the cause. */
export function ReportSyncMarker({ incidentId }: { incidentId: string }) {
  const photoKeys = useStore(
    useDepartmentServices().reportDrafts.store,
    ({ byIncidentId }) => byIncidentId[incidentId]?.values.photoKeys,
  );
  const hasFailedPhoto = useMediaUploads(photoKeys ?? []).some(({ failure }) => failure);

  return hasFailedPhoto ? (
    <Text variant="caption" className="pt-0.5 text-danger">
      {t('reports.hasFailedPhoto')}
    </Text>
  ) : (
    <PendingMarker matches={(mutation) => isReportMutation(mutation, incidentId)} />
  );
}
