import { useDepartmentServices } from '@/hooks/departments/use-department';
import { patchChangedFields } from '@/lib/changed-fields';
import { reloadOnRejection } from '@/lib/errors';
import { invalidateApparatus } from '@/services/apparatus/apparatus-cache';

interface SaveOptions<Fields> {
  fields: Fields;
  /** The record that `fields` is compared with. Without it, the record is created. */
  original: NoInfer<Fields> | undefined;
  createRecord: () => Promise<NoInfer<Fields>>;
  updateRecord: (changes: Partial<Fields>) => Promise<NoInfer<Fields>>;
}

/** Runs direct writes to an apparatus or its logs. Each resolves once open screens show it. */
export function useApparatusWrites(apparatusId: string) {
  const { queryClient } = useDepartmentServices();
  const refreshQueries = () => invalidateApparatus(queryClient, apparatusId);

  async function runWrite(request: Promise<unknown>) {
    await reloadOnRejection(request, refreshQueries);
    await refreshQueries();
  }

  return {
    refreshQueries,
    runWrite,
    saveRecord: <Fields extends Record<string, unknown>>(options: SaveOptions<Fields>) =>
      runWrite(sendRecord(options)),
  };
}

async function sendRecord<Fields extends Record<string, unknown>>({
  fields,
  original,
  createRecord,
  updateRecord,
}: SaveOptions<Fields>) {
  await patchChangedFields(original ?? (await createRecord()), fields, updateRecord);
}
