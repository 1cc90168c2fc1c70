import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import type { ImportField } from '@/api/schema';
import { RowGroup } from '@/components/common/list-row';
import { OptionSheet } from '@/components/common/option-sheet';
import { ScrollContent } from '@/components/common/scroll-content';
import { GroupHeading, Section } from '@/components/common/section';
import { Field } from '@/components/forms/field';
import { PickerButton } from '@/components/forms/picker-button';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { assignColumn, listUnmappedColumns } from '@/lib/import-preview';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { FieldMappingRow } from './field-mapping-row';
import { type PreviewStepProps, StepHeading } from './step-layout';

/** The server accepts a header within this many rows. */
const MAX_HEADER_ROW = 100;

const HEADER_ROW_OPTIONS = Array.from({ length: MAX_HEADER_ROW }, (_, index) => ({
  value: String(index + 1),
  label: t('imports.row', { row: index + 1 }),
}));

export function ColumnsStep({ wizard, preview }: PreviewStepProps) {
  const { columns, fields, missingFields } = preview;
  const mapping = wizard.pendingChanges?.mapping ?? preview.mapping;
  const unmappedNames = listUnmappedColumns(columns, mapping).map(({ name }) => name);
  // Grouped by the saved mapping, so that a row does not move when it is edited.
  const mainFields = [...missingFields, ...fields.filter((field) => field in preview.mapping)];
  const otherFields = fields.filter((field) => !mainFields.includes(field));

  const renderRow = (field: ImportField) => (
    <FieldMappingRow
      key={field}
      field={field}
      preview={{ ...preview, mapping }}
      onChange={(index) => wizard.editSettings({ mapping: assignColumn(mapping, field, index) })}
    />
  );

  return (
    <ScrollContent>
      <StepHeading step="columns" />
      <Section>
        <HeaderRowField wizard={wizard} preview={preview} />
        {unmappedNames.length > 0 && (
          <View>
            <Text variant="label">
              {t('imports.columns.unmapped', { count: unmappedNames.length })}
            </Text>
            <Text variant="secondary" numberOfLines={3}>
              {joinDetails(...unmappedNames)}
            </Text>
          </View>
        )}
      </Section>
      <RowGroup>{mainFields.map(renderRow)}</RowGroup>
      {otherFields.length > 0 && (
        <>
          <GroupHeading title={t('imports.columns.otherFields')} />
          <RowGroup>{otherFields.map(renderRow)}</RowGroup>
        </>
      )}
    </ScrollContent>
  );
}

function HeaderRowField({ wizard, preview: { id, headerRow } }: PreviewStepProps) {
  const sheet = useDisclosure();
  const label = t('imports.columns.headerRow');
  const nullLabel = t('imports.columns.noHeader');
  const selectedValue = headerRow === null ? null : String(headerRow);

  function selectValue(value: string | null) {
    if (value !== selectedValue) wizard.selectHeaderRow(id, value === null ? null : Number(value));
  }

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        text={headerRow === null ? nullLabel : t('imports.row', { row: headerRow })}
        icon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        options={HEADER_ROW_OPTIONS}
        nullLabel={nullLabel}
        value={selectedValue}
        onChange={selectValue}
        {...sheet.props}
      />
    </Field>
  );
}
