import type { CreateDepartmentRequest } from '@/api/schema';
import { useLeaveScreen } from '@/components/common/navigation';
import { useMembership } from '@/hooks/departments/use-department';
import { useDepartmentActions } from '@/hooks/departments/use-memberships';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { DepartmentForm } from './department-form';

export function EditDepartmentScreen() {
  const leaveScreen = useLeaveScreen();
  const { id, name, type, timeZone } = useMembership().department;
  const { updateDepartment } = useDepartmentActions();
  const profile = { name, type, timeZone };

  async function saveDepartment(values: CreateDepartmentRequest) {
    const changes = pickChangedFields(profile, values);
    if (hasChanges(changes)) await updateDepartment(id, changes);
    showToast(t('common.saved'));
    leaveScreen();
  }

  return (
    <DepartmentForm
      title={t('departments.profile')}
      submitLabel={t('common.saveChanges')}
      values={profile}
      onSubmit={saveDepartment}
    />
  );
}
