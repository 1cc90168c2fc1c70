import { OccupancyDetailScreen } from '@/components/occupancies/occupancy-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function OccupancyDetailRoute() {
  return <OccupancyDetailScreen id={useRouteId()} />;
}
