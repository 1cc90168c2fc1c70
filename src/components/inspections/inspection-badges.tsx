import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { InspectionResult } from '@/api/schema';
import { PendingMarker } from '@/components/sync/pending-marker';
import { Badge } from '@/components/ui/badge';
import { describeFollowUp, INSPECTION_RESULT_TONES } from '@/lib/inspections';
import { getInspectionRecordKey } from '@/services/inspections/inspection-queue';
import { t } from '@/translations';

const INSPECTION_RESULT_ICONS = { pass: CircleCheck, fail: CircleX, reinspect: RotateCw };

export function InspectionResultBadge({ result }: { result: InspectionResult }) {
  return (
    <Badge
      tone={INSPECTION_RESULT_TONES[result]}
      icon={INSPECTION_RESULT_ICONS[result]}
      label={t(`inspections.results.${result}`)}
    />
  );
}

export function FollowUpBadge({ date, today }: { date: string; today: string }) {
  return <Badge icon={CalendarClock} {...describeFollowUp(date, today)} />;
}

export function InspectionPendingMarker({ id }: { id: string }) {
  return <PendingMarker matches={({ recordKey }) => recordKey === getInspectionRecordKey(id)} />;
}
