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

const NORTH_AMERICAN_NUMBER = /^(\+?1\W*)?([2-9]\d\d\W*)?[2-9]\d\d\W*\d{4}\b/;

/** Returns a `tel:` URL for the first number in `phone`, without an extension or a note after it. */
export function buildPhoneUrl(phone: string): string | undefined {
  // Parentheses that hold more than digits, as in `(24 hr)`, end the number.
  const digitGroups = /\+?\d([\d\s).-]|\((?=[\d\s]+\)))*/.exec(phone)?.[0];
  if (!digitGroups) return undefined;
  // Only a number of known length can be told from a note that starts with a digit, as `24/7` does.
  const number = NORTH_AMERICAN_NUMBER.exec(digitGroups)?.[0] ?? digitGroups;
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
