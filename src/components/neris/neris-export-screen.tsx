import Share from 'lucide-react-native/icons/share';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FilterBar } from '@/components/common/filter-bar';
import { getVisibleData, QueryContent } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { DateField } from '@/components/forms/date-fields';
import { FieldError } from '@/components/forms/field';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useToday } from '@/hooks/departments/use-department';
import { useNerisArchiveExport, useNerisExportPreview } from '@/hooks/neris/use-neris-export';
import type { DateRange } from '@/lib/dates';
import { describeRangeError, getPresetRange, RANGE_PRESETS } from '@/lib/neris/export-ranges';
import { t } from '@/translations';

import { ExportPreview } from './export-preview';

export function NerisExportScreen() {
  const today = useToday();
  const { control, reset } = useForm<DateRange>({
    defaultValues: getPresetRange('thisMonth', today),
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const previewQuery = useNerisExportPreview({ from, to });
  const archiveExport = useNerisArchiveExport({ from, to });
  const rangeError = describeRangeError(previewQuery.error);
  const preview = getVisibleData(previewQuery);

  return (
    <Screen title={t('neris.export.title')}>
      <ScrollContent onRefresh={previewQuery.refetch}>
        <FilterBar>
          {RANGE_PRESETS.map((preset) => {
            const range = getPresetRange(preset, today);
            return (
              <Chip
                key={preset}
                label={t(`neris.export.presets.${preset}`)}
                isSelected={range.from === from && range.to === to}
                onPress={() => reset(range)}
              />
            );
          })}
        </FilterBar>
        <Section>
          <View className="flex-row flex-wrap gap-x-2 gap-y-3">
            {(['from', 'to'] as const).map((name) => (
              <View key={name} className="min-w-36 grow basis-2/5">
                <DateField control={control} name={name} label={t(`neris.export.${name}`)} />
              </View>
            ))}
          </View>
          {rangeError ? <FieldError message={rangeError} /> : null}
        </Section>
        {!rangeError && (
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
