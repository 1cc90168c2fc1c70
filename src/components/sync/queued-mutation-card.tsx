import { router } from 'expo-router';
import { use } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/common/use-now';
import { DepartmentServicesContext } from '@/hooks/departments/use-department';
import { useMemberships } from '@/hooks/departments/use-memberships';
import { type UploadState, useUploadState } from '@/hooks/sync/use-upload-states';
import { describeErrorCode } from '@/lib/errors';
import { formatTimeAgo } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import type { MutationKind, MutationPayloads, QueuedMutation } from '@/stores/sync-queue';
import { t } from '@/translations';

const RECORD_PATH_BUILDERS: {
  [Kind in MutationKind]: (payload: MutationPayloads[Kind]) => string;
} = {
  statusChange: ({ incidentId }) => `/incidents/${incidentId}`,
  apparatusTime: ({ incidentId }) => `/incidents/${incidentId}`,
  reportSave: ({ incidentId }) => `/incidents/${incidentId}/report`,
  reportSubmit: ({ incidentId }) => `/incidents/${incidentId}/report`,
  reportDiscard: ({ incidentId }) => `/incidents/${incidentId}/report`,
  equipmentCheck: ({ apparatusId, id }) => `/apparatus/${apparatusId}/checks/${id}`,
  inspectionSave: ({ inspection }) => `/inspections/${inspection.id}/edit`,
};

function getRecordPath<Kind extends MutationKind>({ kind, payload }: QueuedMutation<Kind>): string {
  return RECORD_PATH_BUILDERS[kind](payload);
}

function describeState(
  { errorCode, retryCause }: QueuedMutation,
  isBlocked: boolean,
  uploadState: UploadState | undefined,
): string {
  if (errorCode) return describeErrorCode(errorCode);
  if (uploadState === 'uploading') return t('sync.list.awaitingPhotos');
  if (uploadState) return t(`media.failures.${uploadState}`);
  if (isBlocked) return t('sync.list.blocked');
  return t(retryCause === 'error' ? 'sync.list.retrying' : 'sync.list.awaitingConnection');
}

interface QueuedMutationCardProps {
  mutation: QueuedMutation;
  isBlocked: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function QueuedMutationCard({
  mutation,
  isBlocked,
  onRetry,
  onDiscard,
}: QueuedMutationCardProps) {
  const { label, status, createdAt, departmentId } = mutation;
  const now = useNow();
  const isInOpenDepartment = use(DepartmentServicesContext)?.departmentId === departmentId;
  const membership = useMemberships().data?.find(
    ({ department }) => department.id === departmentId,
  );
  const recordPath = isInOpenDepartment ? getRecordPath(mutation) : undefined;
  const uploadState = useUploadState(mutation);
  const hasUploadFailure = uploadState !== undefined && uploadState !== 'uploading';
  const isPending = status === 'pending' && !hasUploadFailure;

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <Badge
          tone={isPending ? 'warning' : 'danger'}
          label={t(`sync.list.statuses.${hasUploadFailure ? 'failed' : status}`)}
        />
        <Text variant="secondary" className="flex-1 text-right">
          {joinDetails(
            !isInOpenDepartment && membership?.department.name,
            formatTimeAgo(createdAt, now),
          )}
        </Text>
      </View>
      <Text variant="strong">{label}</Text>
      <Text variant="secondary" className={isPending ? 'text-neutral' : 'text-danger'}>
        {describeState(mutation, isBlocked, uploadState)}
      </Text>
      {!isPending && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {status === 'failed' && (
            <Button className="grow px-3" label={t('common.retry')} onPress={onRetry} />
          )}
          {recordPath !== undefined && (
            <Button
              variant="outline"
              className="grow px-3"
              label={t('sync.list.open')}
              onPress={() => router.navigate(recordPath)}
            />
          )}
          <Button
            variant="outline"
            color="danger"
            className="grow px-3"
            label={t('sync.list.discard')}
            onPress={onDiscard}
          />
        </View>
      )}
    </Card>
  );
}
