import { CheckFormScreen } from '@/components/equipment/check-form-screen';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function CheckFormRoute() {
  return <CheckFormScreen apparatusId={useRouteId()} />;
}
