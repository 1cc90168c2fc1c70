import { ApparatusDetailScreen } from '@/components/apparatus/apparatus-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function ApparatusDetailRoute() {
  return <ApparatusDetailScreen id={useRouteId()} />;
}
