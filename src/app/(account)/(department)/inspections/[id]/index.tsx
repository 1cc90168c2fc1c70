import { InspectionDetailScreen } from '@/components/inspections/inspection-detail-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function InspectionDetailRoute() {
  return <InspectionDetailScreen id={useRouteId()} />;
}
