import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Member } from '@/api/schema';
import { Section } from '@/components/common/section';
import { RowChoiceField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { REFETCH_RESET_OPTIONS } from '@/components/forms/reset-options';
import { TextField } from '@/components/forms/text-field';
import { EmailField } from '@/components/forms/typed-text-fields';
import { StationField } from '@/components/stations/station-field';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { buildMemberFormValues, type MemberFields, memberFormSchema } from '@/lib/member-form';
import { ROLE_OPTIONS } from '@/lib/members';
import { t } from '@/translations';

interface MemberFormProps {
  /** The member to edit. Without it, the form adds one who has no account. */
  member?: Member;
  onSubmit: (fields: MemberFields) => Promise<void>;
}

export function MemberForm({ member, onSubmit }: MemberFormProps) {
  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    values: buildMemberFormValues(member),
    resetOptions: REFETCH_RESET_OPTIONS,
  });
  const { control } = form;
  // The field stays if the member gains an account, because the server's error appears under it.
  const [hasEmailField] = useState(!member?.userId);
  const submitForm = useFormSubmit(form, onSubmit);

  return (
    <FormScreen
      title={t(member ? 'members.edit' : 'members.add.withoutAccount')}
      subtitle={member?.name}
      control={control}
      submitLabel={t(member ? 'common.saveChanges' : 'members.add.action')}
      onSubmit={submitForm}
    >
      <Section>
        <TextField
          control={control}
          name="name"
          label={t('auth.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          control={control}
          name="rank"
          label={t('members.form.rank')}
          placeholder={t('members.form.rankPlaceholder')}
        />
        <StationField control={control} name="stationId" />
        <RowChoiceField
          control={control}
          name="role"
          label={t('members.role')}
          options={ROLE_OPTIONS}
        />
      </Section>
      <Section title={t('members.form.contact')}>
        <TextField
          control={control}
          name="phone"
          label={t('members.phone')}
          inputMode="tel"
          autoComplete="off"
        />
        {hasEmailField && (
          <EmailField control={control} name="email" label={t('auth.email')} autoComplete="off" />
        )}
      </Section>
    </FormScreen>
  );
}
