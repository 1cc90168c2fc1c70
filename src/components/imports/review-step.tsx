import Warehouse from 'lucide-react-native/icons/warehouse';

import { Notice } from '@/components/common/notice';
import { ScrollContent } from '@/components/common/scroll-content';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ImportCounts } from './import-counts';
import { RowErrors } from './row-errors';
import { SampleRecords } from './sample-records';
import { type PreviewStepProps, StepHeading } from './step-layout';

export function ReviewStep({ preview }: PreviewStepProps) {
  const { newStationNames, unreadSheetCount } = preview;

  return (
    <ScrollContent>
      <StepHeading step="review" />
      <ImportCounts record={preview} />
      {unreadSheetCount > 0 && (
        <Notice
          title={t('imports.review.unreadSheets', { count: unreadSheetCount })}
          message={t('imports.review.unreadSheetsDetail')}
        />
      )}
      {newStationNames.length > 0 && (
        <Notice
          tone="primary"
          icon={Warehouse}
          title={t('imports.review.newStations', { count: newStationNames.length })}
        >
          <Text variant="secondary" numberOfLines={4} className="text-primary">
            {joinDetails(...newStationNames)}
          </Text>
        </Notice>
      )}
      {preview.errors.length > 0 && <RowErrors preview={preview} />}
      <SampleRecords preview={preview} />
      {preview.plannedCount > 0 && (
        <Text variant="secondary">{t(`imports.entityTypes.${preview.entityType}.note`)}</Text>
      )}
    </ScrollContent>
  );
}
