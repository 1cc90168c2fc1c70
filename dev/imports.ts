import type { ApiClient } from '@/api/client';
import { fetchImport } from '@/api/imports';
import type { Import } from '@/api/schema';
import { isImportInProgress } from '@/lib/imports';

import { waitUntil } from './scripts/wait-until';

/** Resolves once the import is neither running nor being undone. */
export async function waitForImport(client: ApiClient, id: string): Promise<Import> {
  const hasEnded = async () => !isImportInProgress(await fetchImport(client, id));
  await waitUntil(`import ${id} has ended`, hasEnded);
  return fetchImport(client, id);
}
