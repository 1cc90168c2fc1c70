import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { DeleteRecordButton } from '@/components/common/delete-record-button';
import { useLeaveScreen } from '@/components/common/navigation';
import { Section } from '@/components/common/section';
import { DateField } from '@/components/forms/date-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { discardEdits, REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { MoneyField } from '@/components/forms/typed-text-fields';
import { useApparatus } from '@/hooks/apparatus/use-apparatus';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useToday } from '@/hooks/departments/use-department';
import { createMaintenanceFormSchema, type MaintenanceFields } from '@/lib/apparatus-forms';
import { formatMoneyInput } from '@/lib/money';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

interface MaintenanceFormProps {
  apparatusId: string;
  title: string;
  submitLabel: string;
  successMessage: string;
  baseFields?: Partial<MaintenanceFields>;
  onSubmit: (fields: MaintenanceFields) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function MaintenanceForm({
  apparatusId,
  successMessage,
  baseFields,
  onSubmit,
  onDelete,
  ...screenProps
}: MaintenanceFormProps) {
  const leaveScreen = useLeaveScreen();
  const { data: apparatus } = useApparatus(apparatusId);
  const today = useToday();
  const [initialDate] = useState(today);
  const form = useForm({
    resolver: zodResolver(createMaintenanceFormSchema(today)),
    values: {
      date: baseFields?.date ?? initialDate,
      description: baseFields?.description ?? '',
      cost: formatMoneyInput(baseFields?.cost ?? null),
    },
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;
  const submitForm = useFormSubmit(form, async (fields) => {
    await onSubmit(fields);
    showToast(successMessage);
    leaveScreen();
  });

  return (
    <FormScreen
      {...screenProps}
      subtitle={apparatus?.unitNumber}
      control={control}
      onSubmit={submitForm}
      actions={
        onDelete && (
          <DeleteRecordButton
            label={t('apparatus.maintenance.delete')}
            title={t('apparatus.maintenance.deleteTitle')}
            message={t('apparatus.maintenance.deleteMessage')}
            successMessage={t('apparatus.maintenance.deleted')}
            onDelete={() => onDelete().then(() => discardEdits(form))}
          />
        )
      }
    >
      <Section>
        <DateField control={control} name="date" label={t('apparatus.maintenance.date')} />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('apparatus.maintenance.description')}
        />
        <MoneyField
          control={control}
          name="cost"
          label={t('apparatus.maintenance.cost')}
          hint={t('apparatus.maintenance.costHint')}
        />
      </Section>
    </FormScreen>
  );
}
