import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { ENTITY_TYPE_ICONS } from '@/components/activity/entity-types';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { ErrorNotice } from '@/components/common/notice';
import { ScrollContent } from '@/components/common/scroll-content';
import { SelectableRow } from '@/components/common/selectable-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { ImportWizard } from '@/hooks/imports/use-import-wizard';
import { formatFileSize } from '@/lib/file-sizes';
import { IMPORT_ENTITY_TYPES, MAX_IMPORT_FILE_BYTES } from '@/lib/imports';
import { t } from '@/translations';

import { ProgressMeter } from './progress-meter';
import { StepHeading } from './step-layout';

export function FileStep({ wizard }: { wizard: ImportWizard }) {
  return (
    <ScrollContent>
      <StepHeading step="file" />
      <RowGroup>
        {IMPORT_ENTITY_TYPES.map((entityType) => (
          <SelectableRow
            key={entityType}
            role="radio"
            title={t(`imports.entityTypes.${entityType}.label`)}
            subtitle={t(`imports.entityTypes.${entityType}.description`)}
            leading={<IconTile icon={ENTITY_TYPE_ICONS[entityType]} tone="primary" />}
            isSelected={entityType === wizard.entityType}
            onPress={() => wizard.selectEntityType(entityType)}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t('imports.file.orderHint')}</Text>
    </ScrollContent>
  );
}

export function FileStepActions({ wizard }: { wizard: ImportWizard }) {
  const { file, uploadFraction, isBusy, chooseFile } = wizard;
  if (!file) {
    const label = t('imports.file.choose');
    return <Button icon={FileSpreadsheet} label={label} isBusy={isBusy} onPress={chooseFile} />;
  }
  const isTooLarge = file.sizeBytes > MAX_IMPORT_FILE_BYTES;

  return (
    <>
      {isTooLarge && <ErrorNotice message={t('imports.errors.tooLarge')} />}
      {uploadFraction === undefined ? (
        <Card>
          <ListRow
            title={file.name}
            subtitle={formatFileSize(file.sizeBytes)}
            leading={<IconTile icon={FileSpreadsheet} tone="success" />}
            trailingText={
              <Text variant="label" className="text-primary">
                {t('imports.file.change')}
              </Text>
            }
            onPress={isBusy ? undefined : chooseFile}
          />
        </Card>
      ) : (
        <ProgressMeter
          label={t(uploadFraction < 1 ? 'imports.file.uploading' : 'imports.file.reading')}
          fraction={uploadFraction}
        />
      )}
      <Button
        label={t('imports.next')}
        isBusy={isBusy}
        isDisabled={isTooLarge}
        onPress={wizard.openNextStep}
      />
    </>
  );
}
