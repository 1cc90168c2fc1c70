import { MemberDetailScreen } from '@/components/members/member-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function MemberRoute() {
  return <MemberDetailScreen id={useRouteId()} />;
}
