import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';

import type { Incident, ReportSummary } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useReportAccess } from '@/hooks/reports/use-report-access';
import { REPORT_STATUS_TONES } from '@/lib/reports';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ReportSyncMarker } from './report-sync-marker';

interface ReportStateCardProps {
  incident: Incident;
  report: ReportSummary | null | undefined;
}

export function ReportStateCard({ incident, report }: ReportStateCardProps) {
  const { status, action } = useReportAccess(incident, report);
  if (incident.voidedAt && status === 'none' && !action) return null;
  return (
    <Card>
      <ListRow
        title={t('reports.title')}
        subtitle={joinDetails(t(`reports.statuses.${status}`), report?.authorName)}
        leading={<IconTile icon={FileText} tone={REPORT_STATUS_TONES[status]} />}
        status={
          action && (
            <Text variant="label" className="text-primary">
              {t(`reports.actions.${action}`)}
            </Text>
          )
        }
        onPress={action && (() => router.navigate(`/incidents/${incident.id}/report`))}
      >
        <ReportSyncMarker incidentId={incident.id} />
      </ListRow>
    </Card>
  );
}
