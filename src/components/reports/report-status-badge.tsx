import { Badge } from '@/components/ui/badge';
import { REPORT_STATUS_TONES, type ReportDisplayStatus } from '@/lib/reports';
import { t } from '@/translations';

export function ReportStatusBadge({ status }: { status: ReportDisplayStatus }) {
  return <Badge tone={REPORT_STATUS_TONES[status]} label={t(`reports.statuses.${status}`)} />;
}
