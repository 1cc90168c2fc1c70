import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { FilterBar } from '@/components/common/filter-bar';
import { getVisibleData, QueryContent } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { FieldError } from '@/components/forms/field';
import { DateRangeFields } from '@/components/search/date-range-fields';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useToday } from '@/hooks/departments/use-department';
import { useNerisArchiveExport, useNerisExportPreview } from '@/hooks/neris/use-neris-export';
import { isRangeReversed } from '@/lib/dates';
import { hasErrorCode } from '@/lib/errors';
import { getPresetRange, RANGE_PRESETS } from '@/lib/neris/export-ranges';
import { t } from '@/translations';

import { ExportPreview } from './export-preview';

export function NerisExportScreen() {
  const today = useToday();
  const [range, setRange] = useState(() => getPresetRange('thisMonth', today));
  const previewQuery = useNerisExportPreview(range);
  const archiveExport = useNerisArchiveExport(range);
  const isReversed = isRangeReversed(range);
  // The server limits the length of the range, and rejects ordered dates for no other reason.
  const isTooLong = !isReversed && hasErrorCode(previewQuery.error, 'validation_failed');
  const preview = getVisibleData(previewQuery);

  return (
    <Screen title={t('neris.export.title')}>
      <ScrollContent onRefresh={previewQuery.refetch}>
        <FilterBar>
          {RANGE_PRESETS.map((preset) => {
            const { from, to } = getPresetRange(preset, today);
            return (
              <Chip
                key={preset}
                label={t(`neris.export.presets.${preset}`)}
                isSelected={range.from === from && range.to === to}
                onPress={() => setRange({ from, to })}
              />
            );
          })}
        </FilterBar>
        <Section>
          <DateRangeFields range={range} onChange={(change) => setRange({ ...range, ...change })} />
          {isTooLong && <FieldError message={t('neris.export.longRange')} />}
        </Section>
        {!isReversed && !isTooLong && (
          <QueryContent query={previewQuery}>
            {(data) => <ExportPreview preview={data} />}
          </QueryContent>
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button
          icon={Share}
          label={t('neris.export.action')}
          isDisabled={!preview || preview.exportedCount + preview.omittedCount === 0}
          isBusy={archiveExport.isDownloading}
          onPress={archiveExport.startDownload}
        />
      </ScreenFooter>
    </Screen>
  );
}
