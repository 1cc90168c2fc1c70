import { SessionDetailScreen } from '@/components/training/session-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function SessionRoute() {
  return <SessionDetailScreen id={useRouteId()} />;
}
