import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchNotificationPreferences, saveNotificationPreferences } from '@/api/alerts';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { describeError } from '@/lib/errors';
import { showToast } from '@/stores/toasts';

const QUERY_KEY = ['notification-preferences'];

/** The member's opt-in to an email for each new incident of the open department. */
export function useEmailAlerts() {
  const { client, queryClient } = useDepartmentServices();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchNotificationPreferences(client),
  });
  const mutation = useMutation({
    // Mutations of one scope run in order, so the last `emailOnNewIncident` is stored.
    scope: { id: 'notification-preferences' },
    mutationFn: (emailOnNewIncident: boolean) =>
      saveNotificationPreferences(client, { emailOnNewIncident }),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, preferences);
    },
    onError: (error) => showToast(describeError(error), 'danger'),
  });

  return {
    /** Undefined until the preference has loaded. */
    isEnabled: mutation.isPending ? mutation.variables : query.data?.emailOnNewIncident,
    hasLoadFailed: query.isLoadingError,
    refetch: query.refetch,
    setEnabled: (isEnabled: boolean) => mutation.mutate(isEnabled),
  };
}
