import Printer from 'lucide-react-native/icons/printer';

import { QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useReportRevision } from '@/hooks/reports/use-report';
import { t } from '@/translations';

import { PrintReportSheet } from './print-report-sheet';
import { ReportDocument } from './report-document';

export function ReportRevisionScreen({ id, number }: { id: string; number: number }) {
  const printSheet = useDisclosure();
  const title = t('reports.revisions.number', { number });

  return (
    <QueryScreen title={title} query={useReportRevision(id, number)}>
      {(report) => (
        <Screen
          title={title}
          subtitle={t('reports.titleWithNumber', { number: report.incident.number })}
          actions={
            <IconButton
              icon={Printer}
              label={t('reports.print.action')}
              onPress={printSheet.open}
            />
          }
        >
          <ScrollContent>
            <ReportDocument report={report} />
          </ScrollContent>
          <PrintReportSheet report={report} revision={number} {...printSheet.props} />
        </Screen>
      )}
    </QueryScreen>
  );
}
