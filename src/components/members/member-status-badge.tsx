import type { Member } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { canSignIn } from '@/lib/members';
import { t } from '@/translations';

/** Marks a member who cannot sign in to the department. */
export function MemberStatusBadge({ member }: { member: Member }) {
  if (canSignIn(member)) return null;
  return <Badge label={t(member.active ? 'members.noAccount' : 'members.deactivated')} />;
}
