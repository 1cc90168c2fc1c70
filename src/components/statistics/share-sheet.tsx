import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { View } from 'react-native';

import { fetchBoardReportHtml, type StatisticsScope } from '@/api/statistics';
import { FilterChips } from '@/components/common/filter-bar';
import { Field } from '@/components/forms/field';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePrint } from '@/hooks/printing/use-print';
import { useStatisticsCsv } from '@/hooks/statistics/use-statistics-csv';
import { t } from '@/translations';

const TABLE_CHOICES = [
  'all',
  'periods',
  'types',
  'weekdays_and_hours',
  'times',
  'response_goal',
  'attendance',
  'apparatus',
  'losses',
  'training',
  'inspections',
] as const;

const TABLE_OPTIONS = TABLE_CHOICES.map((value) => ({
  value,
  label: t(`statistics.tables.${value}`),
}));

interface ShareSheetProps extends SheetControlProps {
  scope: StatisticsScope;
  /** The dates and the station of `scope`, as text. */
  description: string;
}

export function ShareSheet({ scope, description, ...sheetProps }: ShareSheetProps) {
  const [table, setTable] = useState<(typeof TABLE_CHOICES)[number]>('all');
  const { printPage, isPrinting } = usePrint();
  const csvExport = useStatisticsCsv(scope, table === 'all' ? undefined : table);

  function printReport() {
    const documentName = t('statistics.share.documentName', { from: scope.from, to: scope.to });
    printPage(
      { documentName, fetchHtml: (client) => fetchBoardReportHtml(client, scope) },
      sheetProps.onClose,
    );
  }

  return (
    <Sheet title={t('statistics.share.title')} {...sheetProps}>
      <View className="gap-4 px-4">
        <Text variant="secondary">{description}</Text>
        <Button
          icon={Printer}
          label={t('statistics.share.print')}
          isBusy={isPrinting}
          onPress={printReport}
        />
        <Divider className="mx-0" />
        <Field label={t('statistics.share.tables')}>
          <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
            <FilterChips options={TABLE_OPTIONS} value={table} onChange={setTable} />
          </View>
        </Field>
        <Button
          variant="outline"
          icon={FileSpreadsheet}
          label={t('statistics.share.csv')}
          isBusy={csvExport.isDownloading}
          onPress={csvExport.startDownload}
        />
      </View>
    </Sheet>
  );
}
