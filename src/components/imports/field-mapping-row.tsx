import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import type { ImportField, ImportPreview } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { OptionSheet } from '@/components/common/option-sheet';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { findMappedColumn, getFieldLabel } from '@/lib/import-preview';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

interface FieldMappingRowProps {
  field: ImportField;
  preview: ImportPreview;
  onChange: (columnIndex: number | null) => void;
}

/** A field and the column that it is read from. */
export function FieldMappingRow({ field, preview, onChange }: FieldMappingRowProps) {
  const sheet = useDisclosure();
  const isLargeText = useIsLargeTextLayout();
  const label = getFieldLabel(preview.entityType, field);
  const column = findMappedColumn(preview, field);
  const isMissing = !column && preview.missingFields.includes(field);
  const options = preview.columns.map(({ name, sampleValues }, index) => ({
    value: String(index),
    label: name,
    description: describeSampleValues(sampleValues),
  }));

  return (
    <>
      <ListRow
        hasChevron
        title={label}
        subtitle={column ? undefined : t(`imports.fields.${field}.hint`)}
        status={isMissing && <Badge tone="danger" label={t('imports.columns.required')} />}
        onPress={sheet.open}
      >
        {column && (
          <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
            <View
              className={cn(
                'rounded-md bg-primary-tint px-2 py-0.5',
                isLargeText ? 'max-w-full' : 'max-w-[70%]',
              )}
            >
              <Text variant="label" numberOfLines={2} className="text-primary">
                {column.name}
              </Text>
            </View>
            <Text
              variant="secondary"
              numberOfLines={1}
              className={isLargeText ? 'w-full' : 'flex-1'}
            >
              {describeSampleValues(column.sampleValues)}
            </Text>
          </View>
        )}
      </ListRow>
      <OptionSheet
        title={t('imports.columns.chooseFor', { label })}
        options={options}
        nullLabel={t('imports.columns.none')}
        value={preview.mapping[field]?.toString() ?? null}
        onChange={(value) => onChange(value === null ? null : Number(value))}
        {...sheet.props}
      />
    </>
  );
}

function describeSampleValues(sampleValues: string[]): string {
  return joinDetails(...sampleValues) || t('imports.columns.noValues');
}
