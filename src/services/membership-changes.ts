import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Department, Membership } from '@/api/schema';
import { registerUtcOffsets } from '@/lib/utc-offsets';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { addQueryDataListener } from './query-listeners';

function listActiveDepartments(memberships: Membership[] = []): Department[] {
  return memberships.filter(({ member }) => member.active).map(({ department }) => department);
}

function registerTimeZones(memberships: Membership[] = []) {
  for (const { department, utcOffsets } of memberships) {
    registerUtcOffsets(department.timeZone, utcOffsets);
  }
}

/**
 * Keeps the time zone rules of the memberships under `queryKey` registered. When one stops being
 * active, it tells the member and calls `onDeactivated`. Returns a function that unsubscribes.
 */
export function watchMemberships(
  queryClient: QueryClient,
  queryKey: QueryKey,
  onDeactivated: (departmentId: string) => void,
) {
  registerTimeZones(queryClient.getQueryData(queryKey));

  return addQueryDataListener<Membership[]>(queryClient, queryKey, (memberships, previous) => {
    registerTimeZones(memberships);
    const activeIds = listActiveDepartments(memberships).map(({ id }) => id);
    for (const { id, name } of listActiveDepartments(previous)) {
      if (activeIds.includes(id)) continue;
      onDeactivated(id);
      showToast(t('departments.deactivated', { name }), 'danger');
    }
  });
}
