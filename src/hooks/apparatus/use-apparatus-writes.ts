import { notifyManager } from '@tanstack/react-query';

import { useDepartmentServices } from '@/hooks/departments/use-department';
import { pickChangedFields } from '@/lib/changed-fields';
import { isRejection } from '@/lib/errors';
import { invalidateApparatus } from '@/services/apparatus/apparatus-cache';

interface SaveOptions<Fields> {
  fields: Fields;
  /** The record that the form started with. Without it, the record is created. */
  original: NoInfer<Fields> | undefined;
  createRecord: () => Promise<NoInfer<Fields>>;
  updateRecord: (changes: Partial<Fields>) => Promise<unknown>;
}

/** Runs direct writes to an apparatus or its logs. Each resolves once open screens show it. */
export function useApparatusWrites(apparatusId: string) {
  const { queryClient } = useDepartmentServices();
  const refreshQueries = () => invalidateApparatus(queryClient, apparatusId);

  async function runWrite(request: Promise<unknown>) {
    try {
      await request;
    } catch (error) {
      // A rejection usually means that the cached record is stale.
      if (isRejection(error)) void refreshQueries();
      throw error;
    }
    await refreshQueries();
    // Observers are notified in a later task. Navigating before it would reveal a stale list.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  }

  return {
    refreshQueries,
    runWrite,
    saveRecord: <Fields extends Record<string, unknown>>(options: SaveOptions<Fields>) =>
      runWrite(sendRecord(options)),
  };
}

/** After a lost response, a repeated create returns the first attempt's values, so it is patched. */
async function sendRecord<Fields extends Record<string, unknown>>({
  fields,
  original,
  createRecord,
  updateRecord,
}: SaveOptions<Fields>) {
  const changes = pickChangedFields(original ?? (await createRecord()), fields);
  if (Object.keys(changes).length > 0) await updateRecord(changes);
}
