import type { KeyValueStorage } from '@/adapters/storage';
import type { EquipmentCheckDetail, ErrorCode, ResponderStatus } from '@/api/schema';
import type { RecordedTime } from '@/lib/apparatus-assignments';

import type { InspectionMutationPayloads } from './inspection-drafts';
import { createPersistedStore } from './persisted-store';
import type { ReportMutationPayloads } from './report-drafts';

/** The payload of each kind of queued mutation. */
export interface MutationPayloads extends InspectionMutationPayloads, ReportMutationPayloads {
  /** The timeline entry as the phone shows it until the server has stored it. */
  statusChange: ResponderStatus;
  apparatusTime: RecordedTime;
  equipmentCheck: EquipmentCheckDetail;
}

export type MutationKind = keyof MutationPayloads;

export interface NewMutation<Kind extends MutationKind = MutationKind> {
  kind: Kind;
  payload: MutationPayloads[Kind];
  /** Says what the mutation does, in the member's words. */
  label: string;
  /** Mutations of one record share a key. One that cannot be sent blocks those after it. */
  recordKey?: string;
}

export interface QueuedMutation<
  Kind extends MutationKind = MutationKind,
> extends NewMutation<Kind> {
  id: string;
  departmentId: string;
  createdAt: number;
  /** A failed mutation waits for Retry. A rejected one is never sent again, and stays as a notice. */
  status: 'pending' | 'failed' | 'rejected';
  /** Once true, the server may have stored the payload, so it must not change. */
  wasAttempted: boolean;
  internalErrorCount: number;
  /** Why the mutation is failed or rejected. */
  errorCode?: ErrorCode;
  /** Why the last attempt of a pending mutation has to be repeated. */
  retryCause?: 'noResponse' | 'error';
}

export interface SyncQueueState {
  mutations: QueuedMutation[];
}

export function isMutationOfKind<Kind extends MutationKind>(
  mutation: QueuedMutation,
  kind: Kind,
): mutation is QueuedMutation<Kind> {
  return mutation.kind === kind;
}

export function createSyncQueueStore(storage: KeyValueStorage) {
  return createPersistedStore<SyncQueueState>(storage, {
    name: 'sync-queue',
    version: 1,
    initialState: { mutations: [] },
  });
}
