import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Section } from '@/components/common/section';
import { DateField } from '@/components/forms/date-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { SelectField } from '@/components/forms/select-field';
import { SuggestedTextField } from '@/components/forms/suggested-text-field';
import { TextField } from '@/components/forms/text-field';
import { MembersSectionField } from '@/components/members/members-section-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useToday } from '@/hooks/departments/use-department';
import { useRecentTrainingSessions } from '@/hooks/training/use-training';
import {
  type SessionFormInput,
  type SessionFormOutput,
  sessionFormSchema,
} from '@/lib/training-forms';
import { t } from '@/translations';

import { CATEGORY_OPTIONS } from './categories';
import { StationToolbar } from './station-toolbar';

interface SessionFormProps {
  title: string;
  submitLabel: string;
  /** A change replaces the fields that the user has not edited. */
  baseValues: SessionFormInput;
  /** `baseAttendeeIds` is the list that the user's edit of `attendeeIds` started from. */
  onSubmit: (values: SessionFormOutput, baseAttendeeIds: string[]) => Promise<void>;
}

export function SessionForm({ baseValues, onSubmit, ...screenProps }: SessionFormProps) {
  const form = useForm<SessionFormInput, unknown, SessionFormOutput>({
    resolver: zodResolver(sessionFormSchema),
    values: baseValues,
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;
  const [date, attendeeIds] = useWatch({ control, name: ['date', 'attendeeIds'] });
  const [baseAttendeeIds, setBaseAttendeeIds] = useState(baseValues.attendeeIds);
  const isShown = (ids: string[]) => ids.join() === attendeeIds.join();
  if (isShown(baseValues.attendeeIds) && !isShown(baseAttendeeIds)) setBaseAttendeeIds(attendeeIds);

  const submitForm = useFormSubmit(form, (values) => onSubmit(values, baseAttendeeIds), {
    describeFieldError: ({ code }) =>
      code === 'unknown_reference' ? t('training.form.unknownAttendee') : undefined,
  });
  const { data: recentSessions = [] } = useRecentTrainingSessions();
  const today = useToday();

  return (
    <FormScreen control={control} onSubmit={submitForm} {...screenProps}>
      <Section>
        <SuggestedTextField
          control={control}
          name="topic"
          label={t('training.fields.topic')}
          placeholder={t('training.form.topicPlaceholder')}
          suggestions={recentSessions.map(({ topic }) => topic)}
        />
        <SelectField
          control={control}
          name="category"
          label={t('training.fields.category')}
          options={CATEGORY_OPTIONS}
        />
        <View className="flex-row flex-wrap gap-x-3 gap-y-4">
          <View className="grow basis-40">
            <DateField
              control={control}
              name="date"
              label={t('training.fields.date')}
              hint={date > today ? t('training.sessions.plannedHint') : undefined}
            />
          </View>
          <View className="grow basis-32">
            <TextField
              selectTextOnFocus
              control={control}
              name="hours"
              label={t('training.fields.hours')}
              inputMode="decimal"
              className="min-h-12"
            />
          </View>
        </View>
        <SuggestedTextField
          selectTextOnFocus
          control={control}
          name="instructor"
          label={t('training.fields.instructor')}
          suggestions={recentSessions.map(({ instructor }) => instructor)}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Section>
      <MembersSectionField
        control={control}
        name="attendeeIds"
        label={t('training.fields.attendees')}
        pickerToolbar={
          <StationToolbar
            selectedIds={attendeeIds}
            onChange={(ids) =>
              form.setValue('attendeeIds', ids, { shouldDirty: true, shouldValidate: true })
            }
          />
        }
      />
    </FormScreen>
  );
}
