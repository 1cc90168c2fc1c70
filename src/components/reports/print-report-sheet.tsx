import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import { fetchReportHtml } from '@/api/reports';
import type { Report } from '@/api/schema';
import { DividedRows } from '@/components/common/list-row';
import { Notice } from '@/components/common/notice';
import { SwitchRow } from '@/components/common/switch-row';
import { Button } from '@/components/ui/button';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePrint } from '@/hooks/printing/use-print';
import { useDraftState } from '@/hooks/reports/use-report-drafts';
import { t } from '@/translations';

interface PrintReportSheetProps extends SheetControlProps {
  report: Report;
  /** The number of the revision that `report` is, if it is not the current report. */
  revision?: number;
}

export function PrintReportSheet(props: PrintReportSheetProps) {
  return (
    <Sheet title={t('reports.print.action')} isOpen={props.isOpen} onClose={props.onClose}>
      <PrintOptions {...props} />
    </Sheet>
  );
}

/** It mounts with the sheet, so the options reset each time that the sheet opens. */
function PrintOptions({ report, revision, onClose }: PrintReportSheetProps) {
  const isEms = report.incident.type === 'ems';
  const [includeNarrative, setIncludeNarrative] = useState(!isEms);
  const [includePhotos, setIncludePhotos] = useState(!isEms);
  const { printPage, isPrinting } = usePrint();
  const { isDirty } = useDraftState(report.incidentId);

  function printReport() {
    const options = { includeNarrative, includePhotos, revision };
    printPage(
      {
        documentName: t('reports.titleWithNumber', { number: report.incident.number }),
        fetchHtml: (client) => fetchReportHtml(client, report.id, options),
      },
      onClose,
    );
  }

  return (
    <>
      <DividedRows>
        <SwitchRow
          title={t('reports.print.includeNarrative')}
          subtitle={t('reports.print.includeNarrativeHint')}
          value={includeNarrative}
          onChange={setIncludeNarrative}
        />
        {report.photoKeys.length > 0 && (
          <SwitchRow
            title={t('reports.print.includePhotos')}
            subtitle={t('reports.print.photoCount', { count: report.photoKeys.length })}
            value={includePhotos}
            onChange={setIncludePhotos}
          />
        )}
      </DividedRows>
      <View className="gap-3 px-4 pt-2">
        {isEms && <Notice title={t('reports.print.emsWarning')} />}
        {isDirty && !revision && <Notice title={t('reports.print.hasPendingEdits')} />}
        <Text variant="secondary">
          {t(
            report.status === 'approved' ? 'reports.print.approvedHint' : 'reports.print.draftHint',
          )}
        </Text>
        <Button
          icon={Share}
          label={t('reports.print.confirm')}
          isBusy={isPrinting}
          onPress={printReport}
        />
      </View>
    </>
  );
}
