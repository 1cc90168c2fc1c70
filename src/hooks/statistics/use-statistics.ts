import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ResponseGoal } from '@/api/schema';
import {
  fetchResponseGoal,
  fetchStatistics,
  fetchStatisticsOverview,
  saveResponseGoal,
  type StatisticsScope,
} from '@/api/statistics';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { isRangeReversed } from '@/lib/dates';
import { incidentKeys } from '@/services/incidents/incident-cache';

const statisticsKeys = {
  all: ['statistics'],
  detail: (scope: StatisticsScope) => ['statistics', 'detail', scope],
  overview: ['statistics', 'overview'],
  responseGoal: ['statistics', 'responseGoal'],
};

/** Nearly every write changes a statistic, so these queries refetch when their screen gains focus. */
function useRefetchOnFocus() {
  return { subscribed: useIsFocused(), staleTime: 0 };
}

/** Sends no request while the dates of `scope` are reversed. */
export function useStatistics(scope: StatisticsScope) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: statisticsKeys.detail(scope),
    queryFn: () => fetchStatistics(client, scope),
    enabled: !isRangeReversed(scope),
    ...useRefetchOnFocus(),
  });
}

export function useStatisticsOverview() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: statisticsKeys.overview,
    queryFn: () => fetchStatisticsOverview(client),
    ...useRefetchOnFocus(),
  });
}

export function useResponseGoal() {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: statisticsKeys.responseGoal,
    queryFn: () => fetchResponseGoal(client),
  });
}

export function useSaveResponseGoal() {
  const { client, queryClient } = useDepartmentServices();
  return async (changes: Partial<ResponseGoal>) => {
    // PUT replaces both fields, and another admin may have changed the one that `changes` lacks.
    const goal = { ...(await fetchResponseGoal(client)), ...changes };
    queryClient.setQueryData(statisticsKeys.responseGoal, await saveResponseGoal(client, goal));
    void queryClient.invalidateQueries({ queryKey: statisticsKeys.all });
    // The `responseTime` filter of a search compares with the goal.
    void queryClient.invalidateQueries({ queryKey: incidentKeys.list({}) });
  };
}
