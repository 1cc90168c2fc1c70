import { router } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Ticket from 'lucide-react-native/icons/ticket';

import { Notice } from '@/components/common/notice';
import { usePendingInvites } from '@/hooks/invites/use-invites';
import { t } from '@/translations';

export function PendingInvitesNotice() {
  const count = usePendingInvites().data?.length ?? 0;
  if (count === 0) return null;
  return (
    <Notice
      tone="primary"
      icon={Ticket}
      title={t('members.invite.pendingCount', { count })}
      onPress={() => router.navigate('/invites')}
    />
  );
}

/** For a member without an account: opens the pending invite, or the form that creates one. */
export function MemberInviteNotice({ memberId }: { memberId: string }) {
  const invite = usePendingInvites().data?.find((other) => other.memberId === memberId);
  return invite ? (
    <Notice
      tone="primary"
      icon={Ticket}
      title={t('members.invite.pending')}
      message={invite.email}
      onPress={() => router.navigate(`/invites/${invite.id}`)}
    />
  ) : (
    <Notice
      tone="primary"
      icon={MailPlus}
      title={t('members.invite.link')}
      message={t('members.invite.linkHint')}
      onPress={() => router.navigate(`/members/${memberId}/invite`)}
    />
  );
}
