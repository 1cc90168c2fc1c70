import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { CreateInviteRequest } from '@/api/schema';
import { navigateBack } from '@/components/common/navigation';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { RowChoiceField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { EmailField } from '@/components/forms/typed-text-fields';
import { Button } from '@/components/ui/button';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useCreateInvite } from '@/hooks/invites/use-invites';
import { inviteSchema, ROLES } from '@/lib/department-forms';
import { t } from '@/translations';

import { InviteCodeCard } from './invite-code-card';

const ROLE_OPTIONS = ROLES.map((value) => ({
  value,
  label: t(`members.roles.${value}`),
  description: t(`members.roleDescriptions.${value}`),
}));

export function InviteScreen() {
  const { data: invite, mutateAsync: createInvite, reset } = useCreateInvite();
  if (!invite) return <InviteForm onSubmit={createInvite} />;

  return (
    <Screen title={t('members.invite.created')}>
      <ScrollContent>
        <InviteCodeCard invite={invite} />
      </ScrollContent>
      <ScreenFooter className="flex-row">
        <Button
          variant="outline"
          className="flex-1"
          label={t('members.invite.another')}
          onPress={reset}
        />
        <Button className="flex-1" label={t('common.done')} onPress={navigateBack} />
      </ScreenFooter>
    </Screen>
  );
}

function InviteForm({
  onSubmit,
}: {
  onSubmit: (request: CreateInviteRequest) => Promise<unknown>;
}) {
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: '', role: 'responder' as const },
  });
  const submitForm = useFormSubmit(form, onSubmit);

  return (
    <FormScreen
      title={t('members.invite.title')}
      control={form.control}
      submitLabel={t('members.invite.submit')}
      onSubmit={submitForm}
    >
      <Section>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          autoComplete="off"
        />
        <RowChoiceField
          control={form.control}
          name="role"
          label={t('members.role')}
          options={ROLE_OPTIONS}
        />
      </Section>
    </FormScreen>
  );
}
