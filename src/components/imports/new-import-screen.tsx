import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { useLeaveScreen } from '@/components/common/navigation';
import { ErrorNotice, Notice } from '@/components/common/notice';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { UnsavedChangesGuard } from '@/components/forms/unsaved-changes-guard';
import { Button } from '@/components/ui/button';
import { useBackHandler } from '@/hooks/common/use-back-handler';
import { useIsSheetOpen } from '@/hooks/common/use-is-sheet-open';
import { useImportWizard } from '@/hooks/imports/use-import-wizard';
import { getFieldLabel } from '@/lib/import-preview';
import { describeImportError, formatRecordCount, IMPORT_ENTITY_TYPES } from '@/lib/imports';
import { t } from '@/translations';

import { ColumnsStep } from './columns-step';
import { DatesStep } from './dates-step';
import { FileStep, FileStepActions } from './file-step';
import { ReviewStep } from './review-step';
import { type PreviewStepProps, StepIndicator } from './step-layout';
import { TypesStep } from './types-step';

const PREVIEW_STEPS = {
  columns: ColumnsStep,
  dates: DatesStep,
  types: TypesStep,
  review: ReviewStep,
};

export function NewImportScreen() {
  const { entityType } = useLocalSearchParams<{ entityType?: string }>();
  const leaveScreen = useLeaveScreen();
  const wizard = useImportWizard(
    IMPORT_ENTITY_TYPES.find((value) => value === entityType) ?? 'incident',
    (id) => leaveScreen(() => router.replace(`/imports/${id}`)),
  );
  const { step, preview, isBusy, error } = wizard;
  const PreviewStep = step !== 'file' && PREVIEW_STEPS[step];
  // The last listener added takes the event, so one added while a sheet is open would override it.
  const isSheetOpen = useIsSheetOpen();
  useBackHandler(
    useIsFocused() && step !== 'file' && !isBusy && !isSheetOpen,
    wizard.openPreviousStep,
  );

  return (
    <Screen title={t('imports.new')} subtitle={wizard.file?.name}>
      <StepIndicator stepIndex={wizard.stepIndex} stepCount={wizard.stepCount} />
      {/* The response to a request in progress would overwrite an edit. */}
      <View
        aria-hidden={isBusy}
        className={cn('flex-1', isBusy && 'opacity-50')}
        pointerEvents={isBusy ? 'none' : 'auto'}
      >
        {PreviewStep && preview ? (
          <PreviewStep wizard={wizard} preview={preview} />
        ) : (
          <FileStep wizard={wizard} />
        )}
      </View>
      <ScreenFooter>
        {error && <ErrorNotice message={describeImportError(error)} />}
        {PreviewStep && preview ? (
          <PreviewStepActions wizard={wizard} preview={preview} />
        ) : (
          <FileStepActions wizard={wizard} />
        )}
      </ScreenFooter>
      <UnsavedChangesGuard
        hasUnsavedChanges={wizard.hasUnsavedChanges}
        text={t('imports.discard', { returnObjects: true })}
      />
    </Screen>
  );
}

function PreviewStepActions({ wizard, preview }: PreviewStepProps) {
  const { id, entityType, plannedCount, missingFields } = preview;
  // Another field can replace a missing one, so only the server can judge an edited mapping.
  const isIncomplete = missingFields.length > 0 && !wizard.pendingChanges?.mapping;
  const labels = missingFields.map((field) => getFieldLabel(entityType, field)).join(', ');
  const records = formatRecordCount(entityType, plannedCount);
  const mainAction =
    wizard.step === 'review'
      ? {
          label: plannedCount > 0 ? t('imports.start', { records }) : t('imports.nothingToImport'),
          isDisabled: plannedCount === 0,
          onPress: () => wizard.startImport(id),
        }
      : { label: t('imports.next'), isDisabled: isIncomplete, onPress: wizard.openNextStep };

  return (
    <>
      {isIncomplete && <Notice title={t('imports.columns.missing', { labels })} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('imports.previous')}
          isDisabled={wizard.isBusy}
          onPress={wizard.openPreviousStep}
        />
        <Button className="shrink grow" isBusy={wizard.isBusy} {...mainAction} />
      </View>
    </>
  );
}
