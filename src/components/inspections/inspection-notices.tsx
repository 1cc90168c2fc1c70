import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';

import type { Inspection } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { useToday } from '@/hooks/departments/use-department';
import { useSyncQueue } from '@/hooks/sync/use-queued-mutations';
import { describeErrorCode } from '@/lib/errors';
import { describeFollowUp } from '@/lib/inspections';
import { getInspectionRecordKey } from '@/services/inspections/inspection-queue';
import type { InspectionDraft } from '@/stores/inspection-drafts';
import { t } from '@/translations';

/** Opens the draft of an unfinished inspection, or of one that the server rejected. */
export function InspectionDraftNotice({ draft }: { draft: InspectionDraft }) {
  const { id, occupancyName: name } = draft.record;
  const errorCode = useSyncQueue(
    (mutations) =>
      mutations.find(({ recordKey }) => recordKey === getInspectionRecordKey(id))?.errorCode,
  );
  const openDraft = () => router.navigate(`/inspections/${id}/edit`);

  return errorCode ? (
    <Notice
      tone="danger"
      title={t('inspections.draft.rejectedTitle', { name })}
      message={describeErrorCode(errorCode)}
      onPress={openDraft}
    />
  ) : (
    <Notice
      tone="primary"
      icon={FilePen}
      title={t('inspections.draft.title', { name })}
      message={t('inspections.draft.message')}
      onPress={openDraft}
    />
  );
}

export function OpenFollowUpNotice({
  inspection,
}: {
  inspection: Inspection & { followUpDate: string };
}) {
  const { label, tone } = describeFollowUp(inspection.followUpDate, useToday());
  return (
    <Notice
      tone={tone}
      icon={CalendarClock}
      title={t('inspections.followUp.start')}
      message={label}
      onPress={() => router.navigate(`/inspections/${inspection.id}/follow-up`)}
    />
  );
}
