import { commitImport, uploadSpreadsheet } from '@/api/imports';

import { waitForImport } from '../imports';
import type { DemoDepartment } from './department';

const ROSTER_CSV = `First Name,Last Name,Rank,Email,Phone,Joined
Edith,Kowalczyk,Auxiliary,edith.kowalczyk@example.org,(715) 555-0161,05/14/2019
Marcus,Thibodeau,Auxiliary,marcus.thibodeau@example.org,(715) 555-0162,09/21/2021
Lena,Vasquez,Auxiliary,,(715) 555-0163,03/18/2024
Otto,Reinholt,Auxiliary,otto.reinholt at example.org,(715) 555-0164,11/30/2022
`;

/** Imports a small roster, one row of which is rejected. */
export async function seedImports({ admin: { client } }: DemoDepartment) {
  const file = new File([ROSTER_CSV], 'Auxiliary roster.csv');
  const { id } = await uploadSpreadsheet(client, { entityType: 'member', file });
  await commitImport(client, id);
  await waitForImport(client, id);
}
