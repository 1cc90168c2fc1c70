import { RequirePermission } from '@/components/common/require-permission';
import { ResponseGoalScreen } from '@/components/statistics/response-goal-screen';

export default function ResponseGoalRoute() {
  return (
    <RequirePermission permission="manage_department">
      <ResponseGoalScreen />
    </RequirePermission>
  );
}
