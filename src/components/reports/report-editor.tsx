import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import type { Incident, Report, ResponderStatus } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { Notice } from '@/components/common/notice';
import { Screen } from '@/components/common/screen';
import { Section } from '@/components/common/section';
import { FormLayout } from '@/components/forms/form-layout';
import { ResponseTimeFields } from '@/components/forms/response-time-fields';
import { TextField } from '@/components/forms/text-field';
import { MoneyField } from '@/components/forms/typed-text-fields';
import { MembersSectionField } from '@/components/members/members-section-field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useReportEditor } from '@/hooks/reports/use-report-editor';
import { useReportSyncState } from '@/hooks/reports/use-report-sync-state';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface ReportEditorProps {
  incident: Incident;
  timeline: ResponderStatus[];
  report: Report | undefined;
}

export function ReportEditor({ incident, timeline, report }: ReportEditorProps) {
  const { form, saveDraft, submitDraft } = useReportEditor(incident, timeline, report);
  const { isDirty, errorCode } = useReportSyncState(incident.id);
  const { control } = form;
  const cleanState = report ? 'synced' : 'new';

  function saveAndLeave() {
    saveDraft();
    showToast(t('reports.editor.draftSaved'));
    navigateBack();
  }

  const submitForm = useFormSubmit(form, () => {
    submitDraft();
    showToast(t('reports.editor.submitted'));
    navigateBack();
  });

  return (
    <Screen
      title={t('reports.titleWithNumber', { number: incident.number })}
      subtitle={t(`reports.editor.saveStates.${isDirty ? 'local' : cleanState}`)}
    >
      <FormLayout
        footer={
          <>
            {errorCode && (
              <Notice
                tone="danger"
                title={t(`errors.codes.${errorCode}`)}
                message={t('reports.editor.textKept')}
              />
            )}
            <View className="flex-row gap-2">
              <Button
                variant="outline"
                className="flex-1"
                label={t('reports.editor.saveDraft')}
                onPress={saveAndLeave}
              />
              <Button className="flex-1" label={t('reports.editor.submit')} onPress={submitForm} />
            </View>
          </>
        }
      >
        <Section title={t('reports.fields.narrative')}>
          <TextField
            multiline
            isLabelHidden
            control={control}
            name="narrative"
            label={t('reports.fields.narrative')}
            placeholder={t('reports.editor.narrativePlaceholder')}
            className="min-h-32"
          />
          <TextField
            multiline
            control={control}
            name="actionsTaken"
            label={t('reports.fields.actionsTaken')}
            className="min-h-20"
          />
        </Section>
        <Section
          title={t('reports.fields.times')}
          accessory={
            timeline.length > 0 && <Text variant="caption">{t('reports.editor.prefilled')}</Text>
          }
        >
          <FormProvider {...form}>
            <ResponseTimeFields />
          </FormProvider>
        </Section>
        <MembersSectionField
          control={control}
          name="personnelIds"
          label={t('reports.fields.personnel')}
        />
        <Section title={t('reports.fields.losses')}>
          <MoneyField
            control={control}
            name="propertyLoss"
            label={t('reports.fields.propertyLoss')}
            hint={t('reports.editor.propertyLossHint')}
          />
          <TextField
            control={control}
            name="injuries"
            label={t('reports.fields.injuries')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Section>
      </FormLayout>
    </Screen>
  );
}
