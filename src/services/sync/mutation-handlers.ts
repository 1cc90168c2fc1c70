import { apparatusTimeHandler } from '@/services/apparatus/apparatus-times';
import type { DepartmentServices } from '@/services/department';
import { equipmentCheckHandler } from '@/services/equipment/equipment-checks';
import { statusChangeHandler } from '@/services/incidents/status-changes';
import { inspectionSaveHandler } from '@/services/inspections/inspection-sync';
import {
  reportDiscardHandler,
  reportSaveHandler,
  reportSubmitHandler,
} from '@/services/reports/report-sync';
import type { MutationKind, QueuedMutation } from '@/stores/sync-queue';

export interface MutationHandler<Kind extends MutationKind> {
  /** Sends the mutation and writes the response to the cache. It must be safe to repeat. */
  send: (mutation: QueuedMutation<Kind>, department: DepartmentServices) => Promise<void>;
  /** While false, the queue skips the record. Call `resumeSending` when it becomes true. */
  isReady?: (mutation: QueuedMutation<Kind>, department: DepartmentServices) => boolean;
}

const MUTATION_HANDLERS: { [Kind in MutationKind]: MutationHandler<Kind> } = {
  statusChange: statusChangeHandler,
  reportSave: reportSaveHandler,
  reportSubmit: reportSubmitHandler,
  reportDiscard: reportDiscardHandler,
  apparatusTime: apparatusTimeHandler,
  equipmentCheck: equipmentCheckHandler,
  inspectionSave: inspectionSaveHandler,
};

export function sendMutation<Kind extends MutationKind>(
  mutation: QueuedMutation<Kind>,
  department: DepartmentServices,
): Promise<void> {
  return MUTATION_HANDLERS[mutation.kind].send(mutation, department);
}

export function isMutationReady<Kind extends MutationKind>(
  mutation: QueuedMutation<Kind>,
  department: DepartmentServices,
): boolean {
  return MUTATION_HANDLERS[mutation.kind].isReady?.(mutation, department) ?? true;
}
