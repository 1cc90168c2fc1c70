import type { ApiClient } from '@/api/client';
import { fetchImport, uploadSpreadsheet } from '@/api/imports';
import type { Import } from '@/api/schema';

import { waitUntil } from '../support/processes';

/** Uploads a file of `rowCount` past incidents, and returns its preview. */
export function uploadIncidentFile(client: ApiClient, rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${index + 1},2020-03-01 10:00,${index + 1} Elm Street,E1\n`,
  );
  const file = new File([`Run #,Alarm Time,Address,Unit\n${rows.join('')}`], 'incidents.csv');
  return uploadSpreadsheet(client, { entityType: 'incident', file });
}

export async function waitForImport(client: ApiClient, id: string): Promise<Import> {
  const hasEnded = async () =>
    !['running', 'undoing'].includes((await fetchImport(client, id)).status);
  await waitUntil(`import ${id} has ended`, hasEnded);
  return fetchImport(client, id);
}
