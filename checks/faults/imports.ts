import type { ApiClient } from '@/api/client';
import { uploadSpreadsheet } from '@/api/imports';

/** Uploads a file of `rowCount` past incidents, and returns its preview. */
export function uploadIncidentFile(client: ApiClient, rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `${index + 1},2020-03-01 10:00,${index + 1} Elm Street,E1\n`,
  );
  const file = new File([`Run #,Alarm Time,Address,Unit\n${rows.join('')}`], 'incidents.csv');
  return uploadSpreadsheet(client, { entityType: 'incident', file });
}
