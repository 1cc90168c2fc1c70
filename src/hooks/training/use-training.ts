import { useQuery } from '@tanstack/react-query';

import {
  fetchMemberTrainingHours,
  fetchTrainingHours,
  fetchTrainingSession,
  fetchTrainingSessions,
  fetchTrainingTargets,
  type TrainingHoursQuery,
  type TrainingSessionQuery,
} from '@/api/training';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices, useToday } from '@/hooks/departments/use-department';

const RECENT_SESSION_COUNT = 30;

export const trainingKeys = {
  all: ['training'],
  list: (query: TrainingSessionQuery) => ['training', 'list', query],
  recent: ['training', 'recent'],
  detail: (id: string) => ['training', 'detail', id],
  hours: (query: TrainingHoursQuery) => ['training', 'hours', query],
  memberHours: (memberId: string, year: number) => ['training', 'memberHours', memberId, year],
  targets: ['training', 'targets'],
};

/** Returns the current year in the department's time zone. */
export function useCurrentYear(): number {
  return Number(useToday().slice(0, 4));
}

export function useTrainingSessions(query: TrainingSessionQuery) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: trainingKeys.list(query),
    fetchPage: (page) => fetchTrainingSessions(client, { ...query, ...page }),
  });
}

/** Queries the latest sessions up to the current date, newest first. */
export function useRecentTrainingSessions() {
  const { client } = useDepartmentServices();
  const today = useToday();
  return useQuery({
    // The key omits `today`, so that the cached result is still found offline on a later date.
    queryKey: trainingKeys.recent,
    queryFn: async () =>
      (await fetchTrainingSessions(client, { to: today, limit: RECENT_SESSION_COUNT })).items,
  });
}

export function useTrainingSession(id: string) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: trainingKeys.detail(id),
    queryFn: () => fetchTrainingSession(client, id),
    ...usePolling(),
  });
}

export function useTrainingHours(query: TrainingHoursQuery) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: trainingKeys.hours(query),
    fetchPage: (page) => fetchTrainingHours(client, { ...query, ...page }),
  });
}

export function useMemberTrainingHours(memberId: string, year: number) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: trainingKeys.memberHours(memberId, year),
    queryFn: () => fetchMemberTrainingHours(client, memberId, year),
    ...usePolling(),
  });
}

export function useTrainingTargets() {
  const { client } = useDepartmentServices();
  return useQuery({ queryKey: trainingKeys.targets, queryFn: () => fetchTrainingTargets(client) });
}
