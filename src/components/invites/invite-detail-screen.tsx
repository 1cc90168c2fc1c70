import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import TicketCheck from 'lucide-react-native/icons/ticket-check';

import type { Invite } from '@/api/schema';
import { DeleteRecordSheet } from '@/components/common/delete-record-sheet';
import { EmptyState } from '@/components/common/empty-state';
import { navigateBack } from '@/components/common/navigation';
import { ErrorNotice } from '@/components/common/notice';
import { QueryScreen } from '@/components/common/query-content';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Button } from '@/components/ui/button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useInviteActions, usePendingInvites } from '@/hooks/invites/use-invites';
import { describeError } from '@/lib/errors';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { InviteCodeCard } from './invite-code-card';

export function InviteDetailScreen({ id }: { id: string }) {
  const query = usePendingInvites();
  const invite = query.data?.find((other) => other.id === id);
  const title = t('members.invite.detailTitle');

  return (
    <QueryScreen title={title} query={query}>
      {() => (
        <Screen title={title}>{invite ? <PendingInvite invite={invite} /> : <NotPending />}</Screen>
      )}
    </QueryScreen>
  );
}

function NotPending() {
  return (
    <ScrollContent>
      <EmptyState
        icon={TicketCheck}
        tone="neutral"
        title={t('members.invite.notPending.title')}
        message={t('members.invite.notPending.message')}
      >
        <Button variant="outline" label={t('common.goBack')} onPress={navigateBack} />
      </EmptyState>
    </ScrollContent>
  );
}

function PendingInvite({ invite }: { invite: Invite }) {
  const { resendInvite, revokeInvite } = useInviteActions(invite.id);
  const revokeSheet = useDisclosure();
  const resend = useMutation({
    mutationFn: resendInvite,
    onSuccess: () => showToast(t('members.invite.resent')),
  });

  return (
    <>
      <ScrollContent>
        <InviteCodeCard invite={invite} />
      </ScrollContent>
      <ScreenFooter>
        {resend.error && <ErrorNotice message={describeError(resend.error)} />}
        <Button
          icon={Send}
          label={t('members.invite.resend')}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          variant="outline"
          color="danger"
          label={t('members.invite.revoke.action')}
          onPress={revokeSheet.open}
        />
      </ScreenFooter>
      <DeleteRecordSheet
        title={t('members.invite.revoke.title')}
        message={t('members.invite.revoke.message', { email: invite.email })}
        label={t('members.invite.revoke.action')}
        successMessage={t('members.invite.revoke.done')}
        onDelete={revokeInvite}
        {...revokeSheet.props}
      />
    </>
  );
}
