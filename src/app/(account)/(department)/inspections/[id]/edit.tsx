import { EditInspectionScreen } from '@/components/inspections/inspection-form-screens';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function EditInspectionRoute() {
  return <EditInspectionScreen id={useRouteId()} />;
}
