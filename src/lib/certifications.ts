import type { Certification, ExpiryState } from '@/api/schema';

import { countDaysBetween } from './dates';

export const EXPIRY_WARNING_DAYS = 60;

/**
 * Returns the state on the department's date `today`. Screens use this and not the `expiryState` of
 * a response, which becomes stale in the cache.
 */
export function getExpiryState(
  { expiresOn, supersededById }: Pick<Certification, 'expiresOn' | 'supersededById'>,
  today: string,
): ExpiryState {
  if (supersededById !== null) return 'superseded';
  if (expiresOn === null) return 'valid';
  if (expiresOn < today) return 'expired';
  return countDaysBetween(today, expiresOn) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

/** Returns the chain of certifications that `id` supersedes, latest first. */
export function listPredecessors<Item extends Pick<Certification, 'id' | 'supersededById'>>(
  certifications: Item[],
  id: string,
): Item[] {
  const previous = certifications.find(({ supersededById }) => supersededById === id);
  return previous ? [previous, ...listPredecessors(certifications, previous.id)] : [];
}
