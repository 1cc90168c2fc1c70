import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Department, Membership } from '@/api/schema';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

/**
 * Tells the member, and calls `onDeactivated`, when the memberships under `queryKey` stop listing
 * a department as active. Returns a function that unsubscribes.
 */
export function watchDeactivations(
  queryClient: QueryClient,
  queryKey: QueryKey,
  onDeactivated: (departmentId: string) => void,
) {
  function listActiveDepartments(): Department[] {
    const memberships = queryClient.getQueryData<Membership[]>(queryKey) ?? [];
    return memberships.filter(({ member }) => member.active).map(({ department }) => department);
  }

  let departments = listActiveDepartments();

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const previousDepartments = departments;
    departments = listActiveDepartments();

    for (const { id, name } of previousDepartments) {
      if (departments.some((department) => department.id === id)) continue;
      onDeactivated(id);
      showToast(t('departments.deactivated', { name }), 'danger');
    }
  });
}
