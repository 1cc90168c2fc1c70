import { MemberResponsesScreen } from '@/components/members/member-responses';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function MemberResponsesRoute() {
  return <MemberResponsesScreen id={useRouteId()} />;
}
