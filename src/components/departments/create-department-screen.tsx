import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';

import { Section } from '@/components/common/section';
import { TileChoiceField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { SelectField } from '@/components/forms/select-field';
import { TextField } from '@/components/forms/text-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useDepartmentActions } from '@/hooks/departments/use-memberships';
import { DEPARTMENT_TYPES, departmentSchema } from '@/lib/department-forms';
import { findListedTimeZone, listTimeZoneOptions } from '@/lib/time-zones';
import { t } from '@/translations';

const TYPE_OPTIONS = DEPARTMENT_TYPES.map((value) => ({
  value,
  label: t(`departments.types.${value}`),
}));
const TIME_ZONE_OPTIONS = listTimeZoneOptions();

export function CreateDepartmentScreen() {
  const { createDepartment } = useDepartmentActions();
  const form = useForm({
    resolver: zodResolver(departmentSchema),
    defaultValues: {
      name: '',
      type: 'volunteer' as const,
      timeZone: findListedTimeZone(getCalendars()[0].timeZone ?? '') ?? '',
    },
  });
  const submitForm = useFormSubmit(form, createDepartment);

  return (
    <FormScreen
      title={t('departments.create')}
      subtitle={t('departments.form.subtitle')}
      control={form.control}
      submitLabel={t('departments.create')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={form.control}
          name="name"
          label={t('departments.form.name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <TileChoiceField
          control={form.control}
          name="type"
          label={t('departments.form.type')}
          options={TYPE_OPTIONS}
        />
        <SelectField
          control={form.control}
          name="timeZone"
          label={t('departments.form.timeZone')}
          hint={t('departments.form.timeZoneHint')}
          options={TIME_ZONE_OPTIONS}
        />
      </Section>
    </FormScreen>
  );
}
