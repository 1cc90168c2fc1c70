import type { ApiMember } from '@dev/api-users';

import { createApparatus } from '@/api/apparatus';
import type { CreateApparatusRequest } from '@/api/schema';

export function addApparatus(
  { client }: ApiMember,
  overrides: Partial<CreateApparatusRequest> = {},
) {
  return createApparatus(client, { unitNumber: 'E1', kind: 'Engine', ...overrides });
}
