import { View } from 'react-native';

import type { Report, ReportMember } from '@/api/schema';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatDateTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ReportStatusBadge } from './report-status-badge';

/** The incident that a report describes, and who wrote and approved the report. */
export function ReportSummaryCard({ report }: { report: Report }) {
  const timeZone = useTimeZone();
  const { incident, reviewer, approvedAt } = report;

  function renderSignature(label: string, member: ReportMember, time: string | null) {
    return (
      <View className="min-w-36 flex-1">
        <Text variant="secondary">{label}</Text>
        <Text variant="strong">{member.name}</Text>
        <Text variant="caption">{time ? formatDateTime(time, timeZone) : member.rank}</Text>
      </View>
    );
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-2">
        <ReportStatusBadge status={report.status} />
        <Badge
          icon={INCIDENT_TYPE_ICONS[incident.type]}
          label={t(`incidents.types.${incident.type}`)}
        />
      </View>
      <View>
        <Text selectable variant="title">
          {incident.address}
        </Text>
        <Text variant="secondary">
          {joinDetails(formatDateTime(incident.openedAt, timeZone), incident.externalNumber)}
        </Text>
      </View>
      <Divider className="mx-0" />
      <View className="flex-row flex-wrap gap-3">
        {renderSignature(t('reports.review.author'), report.author, report.submittedAt)}
        {reviewer && approvedAt
          ? renderSignature(t('reports.review.approver'), reviewer, approvedAt)
          : null}
      </View>
    </Card>
  );
}
