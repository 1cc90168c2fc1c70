import type { ResponderState, ResponderStatus } from '@/api/schema';

export const RESPONDER_STATES: ResponderState[] = ['responding', 'on_scene', 'cleared'];

const NEXT_STATES: Record<ResponderState, ResponderState[]> = {
  responding: ['on_scene', 'cleared'],
  on_scene: ['cleared'],
  cleared: ['responding'],
};

export function isTransitionAllowed(from: ResponderState | null, to: ResponderState): boolean {
  return from === null || NEXT_STATES[from].includes(to);
}

/** Returns the state that usually follows `state`. */
export function getDefaultNextState(state: ResponderState | null): ResponderState {
  return (state && NEXT_STATES[state][0]) ?? 'responding';
}

/** Returns whether a member in `state` adds to the responder count. */
export function isActiveState(state: ResponderState | null): boolean {
  return state === 'responding' || state === 'on_scene';
}

/** Returns the entry that gives each member's current state, in order of first response. */
export function listCurrentStatuses(timeline: ResponderStatus[]): ResponderStatus[] {
  const statusesByMember = new Map<string, ResponderStatus>();
  for (const entry of timeline) {
    if (!entry.isHistorical) {
      statusesByMember.set(entry.memberId, entry);
    } else if (statusesByMember.get(entry.memberId)?.isHistorical !== false) {
      // A member who has only historical entries is cleared.
      statusesByMember.set(entry.memberId, { ...entry, state: 'cleared' });
    }
  }
  return [...statusesByMember.values()];
}
