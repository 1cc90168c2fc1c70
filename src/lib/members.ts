import type { Member, Role } from '@/api/schema';
import { t } from '@/translations';

import { ROLES } from './department-forms';
import { filterBySearch, joinDetails, preventWrapping } from './text';

export const ROLE_OPTIONS = ROLES.map((value) => ({
  value,
  label: t(`members.roles.${value}`),
  description: t(`members.roleDescriptions.${value}`),
}));

/** A null field matches every member. */
export interface MemberFilter {
  search: string;
  status: 'active' | 'deactivated' | null;
  role: Role | null;
  stationId: string | null;
}

export function filterMembers(
  members: Member[],
  { search, status, role, stationId }: MemberFilter,
): Member[] {
  const candidates = members
    .filter((member) => status === null || member.active === (status === 'active'))
    .filter((member) => role === null || member.role === role)
    .filter((member) => stationId === null || member.stationId === stationId);
  return filterBySearch(candidates, search, ({ name, rank, email }) =>
    joinDetails(name, rank, email),
  );
}

export function canSignIn({ active, userId }: Member): boolean {
  return active && userId !== null;
}

export function describeMember({ rank, role, stationName }: Member): string {
  // No-break spaces keep a station's number on the same line as its name.
  return joinDetails(rank, t(`members.roles.${role}`), preventWrapping(stationName ?? ''));
}

/** Returns a `tel:` URL for the first number in `phone`, without an extension that follows it. */
export function buildPhoneUrl(phone: string): string | undefined {
  // Parentheses that hold more than digits, as in `(24 hr)`, end the number.
  const number = /\+?\d([\d\s).-]|\((?=[\d\s]+\)))*/.exec(phone)?.[0];
  return number && `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
