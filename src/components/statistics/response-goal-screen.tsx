import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { ResponseGoal } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { QueryScreen } from '@/components/common/query-content';
import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useIsLargeTextLayout } from '@/hooks/common/use-layout';
import { useResponseGoal, useSaveResponseGoal } from '@/hooks/statistics/use-statistics';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import {
  buildResponseGoalValues,
  type ResponseGoalFormInput,
  responseGoalFormSchema,
} from '@/lib/response-goal-form';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function ResponseGoalScreen() {
  return (
    <QueryScreen title={t('statistics.goal.title')} query={useResponseGoal()}>
      {(goal) => <ResponseGoalForm goal={goal} />}
    </QueryScreen>
  );
}

function ResponseGoalForm({ goal }: { goal: ResponseGoal }) {
  const leaveScreen = useLeaveScreen();
  const isLargeText = useIsLargeTextLayout();
  const saveGoal = useSaveResponseGoal();
  const form = useForm<ResponseGoalFormInput, unknown, ResponseGoal>({
    resolver: zodResolver(responseGoalFormSchema),
    // The form opens on the cached goal. The refetch updates each field that has not been edited.
    values: buildResponseGoalValues(goal),
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control, trigger } = form;
  const { isSubmitted } = form.formState;
  const seconds = useWatch({ control, name: 'seconds' });
  // The error of the whole time is on `minutes`, and an edit revalidates only its own field.
  useEffect(() => {
    if (isSubmitted) void trigger('minutes');
  }, [seconds, isSubmitted, trigger]);

  const submitForm = useFormSubmit(form, async (values) => {
    const changes = pickChangedFields(goal, values);
    if (hasChanges(changes)) await saveGoal(changes);
    showToast(t('common.saved'));
    leaveScreen();
  });

  const renderField = (name: keyof ResponseGoalFormInput) => (
    <TextField
      selectTextOnFocus
      control={control}
      name={name}
      label={t(`statistics.goal.${name}`)}
      inputMode="numeric"
    />
  );

  return (
    <FormScreen
      title={t('statistics.goal.title')}
      control={control}
      submitLabel={t('common.saveChanges')}
      onSubmit={submitForm}
    >
      <Section title={t('statistics.goal.timeTitle')}>
        <View className={cn('gap-3', !isLargeText && 'flex-row')}>
          <View className={cn(!isLargeText && 'flex-1')}>{renderField('minutes')}</View>
          <View className={cn(!isLargeText && 'flex-1')}>{renderField('seconds')}</View>
        </View>
        <Text variant="secondary">{t('statistics.goal.timeHint')}</Text>
      </Section>
      <Section title={t('statistics.goal.targetTitle')}>
        {renderField('targetPercent')}
        <Text variant="secondary">{t('statistics.goal.targetHint')}</Text>
      </Section>
    </FormScreen>
  );
}
