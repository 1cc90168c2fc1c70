import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Section } from '@/components/common/section';
import { FormScreen } from '@/components/forms/form-screen';
import { TextField } from '@/components/forms/text-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useDepartmentActions } from '@/hooks/departments/use-memberships';
import { inviteCodeSchema } from '@/lib/department-forms';
import { t } from '@/translations';

export function JoinDepartmentScreen() {
  const { joinDepartment } = useDepartmentActions();
  const form = useForm({ resolver: zodResolver(inviteCodeSchema), defaultValues: { code: '' } });
  const submitForm = useFormSubmit(form, ({ code }) => joinDepartment(code), {
    fieldsByErrorCode: {
      invite_not_found: 'code',
      invite_already_used: 'code',
      invite_expired: 'code',
      already_member: 'code',
    },
  });

  return (
    <FormScreen
      title={t('departments.join.title')}
      control={form.control}
      submitLabel={t('departments.join.submit')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={form.control}
          name="code"
          label={t('departments.join.code')}
          hint={t('departments.join.hint')}
          placeholder={t('departments.join.placeholder')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          // At a larger scale the code is wider than the field in a 320 pt window.
          maxFontSizeMultiplier={1.2}
          className="text-center font-semibold text-[24px] tracking-[3px]"
        />
      </Section>
    </FormScreen>
  );
}
