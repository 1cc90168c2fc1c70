import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { CreateDepartmentRequest } from '@/api/schema';
import { Section } from '@/components/common/section';
import { TileChoiceField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { SelectField } from '@/components/forms/select-field';
import { TextField } from '@/components/forms/text-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { DEPARTMENT_TYPES, departmentSchema } from '@/lib/department-forms';
import { listTimeZoneOptions } from '@/lib/time-zones';
import { t } from '@/translations';

const TYPE_OPTIONS = DEPARTMENT_TYPES.map((value) => ({
  value,
  label: t(`departments.types.${value}`),
}));
const TIME_ZONE_OPTIONS = listTimeZoneOptions();

const listTimeZonesFrom = (firstZone: string) => [
  ...TIME_ZONE_OPTIONS.filter(({ value }) => value === firstZone),
  ...TIME_ZONE_OPTIONS.filter(({ value }) => value !== firstZone),
];

interface DepartmentFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** A change replaces the fields that the user has not edited. */
  values: CreateDepartmentRequest;
  onSubmit: (values: CreateDepartmentRequest) => Promise<void>;
}

export function DepartmentForm({ values, onSubmit, ...screenProps }: DepartmentFormProps) {
  const form = useForm({
    resolver: zodResolver(departmentSchema),
    values,
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const submitForm = useFormSubmit(form, onSubmit);

  return (
    <FormScreen control={form.control} onSubmit={submitForm} {...screenProps}>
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
          options={listTimeZonesFrom(values.timeZone)}
        />
      </Section>
    </FormScreen>
  );
}
