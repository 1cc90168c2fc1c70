import { type CreateOptions, useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { hasChanges, pickChangedFields } from '@/lib/changed-fields';
import { reloadOnRejection } from '@/lib/errors';
import { invalidateApparatus } from '@/services/apparatus/apparatus-cache';

interface SaveOptions<Fields> extends CreateOptions<Fields, NoInfer<Fields>> {
  /** The record that `fields` is compared with. Without it, the record is created. */
  original?: NoInfer<Fields>;
  updateRecord: (changes: Partial<Fields>) => Promise<NoInfer<Fields>>;
}

/** Runs direct writes to an apparatus or its logs. Each resolves once open screens show it. */
export function useApparatusWrites(apparatusId: string) {
  const { queryClient } = useDepartmentServices();
  const runCreate = useRepeatableCreate();
  const refreshQueries = () => invalidateApparatus(queryClient, apparatusId);

  async function runWrite(request: Promise<unknown>) {
    await reloadOnRejection(request, refreshQueries);
    await refreshQueries();
  }

  async function sendRecord<Fields extends Record<string, unknown>>(options: SaveOptions<Fields>) {
    const { fields, original, updateRecord } = options;
    if (!original) return runCreate(options);
    const changes = pickChangedFields(original, fields);
    return hasChanges(changes) ? updateRecord(changes) : original;
  }

  return {
    refreshQueries,
    runWrite,
    saveRecord: <Fields extends Record<string, unknown>>(options: SaveOptions<Fields>) =>
      runWrite(sendRecord(options)),
  };
}
