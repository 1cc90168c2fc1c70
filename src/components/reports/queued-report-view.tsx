import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Notice } from '@/components/common/notice';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { NerisSummary } from '@/components/neris/neris-summary';
import { PendingMarker } from '@/components/sync/pending-marker';
import { Button } from '@/components/ui/button';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { useNerisPrefill } from '@/hooks/neris/use-neris-prefill';
import { useReportReferences } from '@/hooks/reports/use-report-references';
import { cancelSubmission, isReportMutation } from '@/services/reports/report-queue';
import type { ReportDraft } from '@/stores/report-drafts';
import { t } from '@/translations';

import { ReportSections } from './report-sections';

/** A report whose submission is still in the sync queue. */
export function QueuedReportView({ draft }: { draft: ReportDraft }) {
  const { incident, values, base } = draft;
  const department = useDepartmentServices();
  const references = useReportReferences(values);
  const nerisPrefill = useNerisPrefill(incident, base);

  return (
    <Screen
      title={t('reports.titleWithNumber', { number: incident.number })}
      subtitle={incident.address}
    >
      <ScrollContent>
        <Notice
          tone="neutral"
          icon={CloudUpload}
          title={t('reports.queued.title')}
          message={t('reports.queued.message')}
        >
          <PendingMarker
            matches={(mutation) =>
              isReportMutation(mutation, incident.id) && mutation.status === 'failed'
            }
          />
        </Notice>
        <ReportSections openedAt={incident.openedAt} values={values} {...references} />
        <NerisSummary
          answers={values.neris}
          checklist={null}
          location={nerisPrefill.location}
          callCreatedAt={incident.openedAt}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button
          variant="outline"
          label={t('reports.queued.cancel')}
          onPress={() => cancelSubmission(department, incident.id)}
        />
      </ScreenFooter>
    </Screen>
  );
}
