import { useMutation } from '@tanstack/react-query';

import type {
  CreateTrainingSessionRequest,
  TrainingDesignations,
  UpdateTrainingSessionRequest,
  UpdateTrainingTargetsRequest,
} from '@/api/schema';
import {
  createTrainingSession,
  deleteTrainingSession,
  fetchTrainingSession,
  updateTrainingDesignations,
  updateTrainingSession,
  updateTrainingTargets,
} from '@/api/training';
import { useRecordCache } from '@/hooks/common/use-record-cache';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { describeError } from '@/lib/errors';
import { showToast } from '@/stores/toasts';

import { trainingKeys } from './use-training';

/** Each action rejects when offline. */
export function useTrainingActions() {
  const { client, queryClient } = useDepartmentServices();
  const { cacheSave, cacheDeletion } = useRecordCache(trainingKeys);

  return {
    fetchSession: (id: string) => fetchTrainingSession(client, id),
    createSession: (body: CreateTrainingSessionRequest) =>
      cacheSave(createTrainingSession(client, body)),
    updateSession: (id: string, body: UpdateTrainingSessionRequest) =>
      cacheSave(updateTrainingSession(client, id, body)),
    deleteSession: (id: string) => cacheDeletion(id, deleteTrainingSession(client, id)),

    async updateTargets(body: UpdateTrainingTargetsRequest) {
      await updateTrainingTargets(client, body);
      void queryClient.invalidateQueries({ queryKey: trainingKeys.all });
    },
  };
}

/** Sets one designation. The mutation is pending until the member's hours have been refetched. */
export function useDesignationMutation(memberId: string, name: keyof TrainingDesignations) {
  const { client, queryClient } = useDepartmentServices();
  return useMutation({
    // Mutations of one scope run in order, so the last `value` is stored.
    scope: { id: `training-designations-${memberId}` },
    mutationFn: (value: boolean) => updateTrainingDesignations(client, memberId, { [name]: value }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: trainingKeys.all }),
    onError: (error) => showToast(describeError(error), 'danger'),
  });
}
