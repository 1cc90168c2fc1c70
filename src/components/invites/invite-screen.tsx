import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';

import type { CreateInviteRequest, Member } from '@/api/schema';
import { navigateAfterSave } from '@/components/common/navigation';
import { Notice } from '@/components/common/notice';
import { QueryScreen } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { RowChoiceField } from '@/components/forms/choice-fields';
import { FormScreen } from '@/components/forms/form-screen';
import { EmailField } from '@/components/forms/typed-text-fields';
import { Button } from '@/components/ui/button';
import { useFormSubmit } from '@/hooks/common/use-form-submit';
import { useCreateInvite } from '@/hooks/invites/use-invites';
import { useMember } from '@/hooks/members/use-member';
import { inviteSchema } from '@/lib/department-forms';
import { ROLE_OPTIONS } from '@/lib/members';
import { startDoubleTapGuard } from '@/stores/double-tap-guard';
import { t } from '@/translations';

import { InviteCodeCard } from './invite-code-card';

export function MemberInviteScreen({ id }: { id: string }) {
  return (
    <QueryScreen title={t('members.invite.title')} query={useMember(id)}>
      {(member) => <InviteScreen member={member} />}
    </QueryScreen>
  );
}

/** With `member`, whoever redeems the invite takes over that record, which has no account. */
export function InviteScreen({ member }: { member?: Member }) {
  const { data: invite, mutateAsync: createInvite, reset } = useCreateInvite();
  if (!invite) return <InviteForm member={member} onSubmit={createInvite} />;

  function showBlankForm() {
    startDoubleTapGuard();
    reset();
  }

  return (
    <Screen title={t('members.invite.created')}>
      <ScrollContent>
        <Notice tone="success" icon={MailCheck} title={t('members.invite.mailed')} />
        <InviteCodeCard invite={invite} />
      </ScrollContent>
      <ScreenFooter className="flex-row flex-wrap">
        {!member && (
          <Button
            variant="outline"
            className="grow"
            label={t('members.invite.another')}
            onPress={showBlankForm}
          />
        )}
        <Button className="grow" label={t('common.done')} onPress={navigateAfterSave} />
      </ScreenFooter>
    </Screen>
  );
}

interface InviteFormProps {
  member?: Member;
  onSubmit: (request: CreateInviteRequest) => Promise<unknown>;
}

function InviteForm({ member, onSubmit }: InviteFormProps) {
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: member?.email ?? '', role: member?.role ?? 'responder' },
  });
  const submitForm = useFormSubmit(form, (values) => onSubmit({ ...values, memberId: member?.id }));

  return (
    <FormScreen
      title={t('members.invite.title')}
      subtitle={member?.name}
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
