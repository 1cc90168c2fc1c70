import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import type { ImportPreview } from '@/api/schema';
import { GroupHeading } from '@/components/common/section';
import { Card, Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { useTimeZone } from '@/hooks/departments/use-department';
import { describeUnitTimes, formatSampleValue, getFieldLabel } from '@/lib/import-preview';
import { t } from '@/translations';

/** Pages through the first records, as they will be stored. */
export function SampleRecords({ preview }: { preview: ImportPreview }) {
  const { entityType, fields, sampleRecords } = preview;
  const timeZone = useTimeZone();
  const [index, setIndex] = useState(0);
  const record = sampleRecords[index];
  if (!record) return null;

  return (
    <>
      <GroupHeading title={t('imports.review.samples')} />
      <Card>
        <View className="flex-row items-center pl-4 pr-1">
          <Text variant="strong" aria-live="polite" className="flex-1">
            {t('imports.review.samplePosition', { number: index + 1, total: sampleRecords.length })}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label={t('imports.review.previousSample')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('imports.review.nextSample')}
            isDisabled={index + 1 === sampleRecords.length}
            onPress={() => setIndex(index + 1)}
          />
        </View>
        <Divider />
        <View className="gap-2 p-4">
          {fields.map((field) => {
            const value = record.values[field];
            return value ? (
              <SampleValue
                key={field}
                label={getFieldLabel(entityType, field)}
                value={formatSampleValue(field, value, timeZone)}
              />
            ) : null;
          })}
          {record.units.map((unit) => (
            <SampleValue
              key={unit.unitNumber}
              label={t('imports.review.unit', { unitNumber: unit.unitNumber })}
              value={describeUnitTimes(unit, record.values, timeZone)}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

function SampleValue({ label, value }: { label: string; value: string }) {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View accessible className={cn(!isLargeText && 'flex-row gap-3')}>
      <Text variant="secondary" className={cn(!isLargeText && 'w-2/5')}>
        {label}
      </Text>
      <Text
        variant="secondary"
        numberOfLines={8}
        className={cn('text-foreground', !isLargeText && 'flex-1')}
      >
        {value}
      </Text>
    </View>
  );
}
