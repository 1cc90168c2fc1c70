import type { Invite } from '@/api/schema';

import { toEpochMs } from './instants';

export function isInviteExpired(invite: Invite, now: number): boolean {
  return toEpochMs(invite.expiresAt) <= now;
}
