import { DispatchMapScreen } from '@/components/map/dispatch-map-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function DispatchMapRoute() {
  return <DispatchMapScreen id={useRouteId()} />;
}
