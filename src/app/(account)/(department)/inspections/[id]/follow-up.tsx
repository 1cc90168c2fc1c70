import { FollowUpInspectionScreen } from '@/components/inspections/inspection-form-screens';
import { useRouteId } from '@/hooks/common/use-route-id';

export default function FollowUpInspectionRoute() {
  return <FollowUpInspectionScreen previousId={useRouteId()} />;
}
