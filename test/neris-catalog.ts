import { readFileSync } from 'node:fs';

import type { NerisCatalog } from '@/api/schema';

/** The file that the server answers `GET /neris/catalog` from. */
export const NERIS_CATALOG = JSON.parse(
  readFileSync('server/src/neris/catalog.json', 'utf8'),
) as NerisCatalog;
