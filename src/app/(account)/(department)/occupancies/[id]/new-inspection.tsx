import { NewInspectionScreen } from '@/components/inspections/inspection-form-screens';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function NewInspectionRoute() {
  return <NewInspectionScreen occupancyId={useRouteId()} />;
}
