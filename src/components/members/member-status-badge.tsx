import type { Member } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { t } from '@/translations';

/** Marks a member who cannot sign in to the department. */
export function MemberStatusBadge({ member }: { member: Member }) {
  if (!member.active) return <Badge label={t('members.deactivated')} />;
  return member.userId === null ? <Badge label={t('members.noAccount')} /> : null;
}
