import { z } from 'zod';

import type { ActivityAction, ActivityEntry, EntityType, Permission } from '@/api/schema';
import { t } from '@/translations';

import { isRangeReversed } from './dates';
import { ROLES } from './department-forms';
import { toZonedDate } from './instants';
import { longTextSchema } from './validation';

export const noteFormSchema = z.object({
  note: longTextSchema.min(1, t('activity.note.required')),
});

/** A null field matches every entry. `from` and `to` are inclusive dates. */
export interface ActivityFilter {
  memberId: string | null;
  entityType: EntityType | null;
  from: string | null;
  to: string | null;
}

export type ActivityListRow =
  | { kind: 'heading'; id: string; date: string }
  | { kind: 'entry'; id: string; entry: ActivityEntry; isFirst: boolean; isLast: boolean };

export const EMPTY_ACTIVITY_FILTER: ActivityFilter = {
  memberId: null,
  entityType: null,
  from: null,
  to: null,
};

/** The actions that have a second sentence, for an entry with a `subjectLabel`. */
const OPTIONAL_SUBJECT_ACTIONS = [
  'station_updated',
  'member_updated',
  'responder_responding',
  'responder_on_scene',
  'responder_cleared',
] as const satisfies ActivityAction[];

/** The actions that do not open their entity type's screen. */
const ROUTES_BY_ACTION: Partial<Record<ActivityAction, string | null>> = {
  training_targets_updated: '/training?tab=hours',
  station_deleted: null,
  invite_revoked: null,
  training_deleted: null,
  certification_deleted: null,
  inspection_deleted: null,
};

/** The screens of department actions other than a profile edit. Each needs `manage_department`. */
const DEPARTMENT_ROUTES_BY_ACTION: Partial<Record<ActivityAction, string>> = {
  response_goal_updated: '/statistics/response-goal',
  neris_settings_updated: '/neris',
  records_imported: '/imports',
  import_undone: '/imports',
  records_exported: '/exports',
};

/** Returns the entry's sentence without its first words, which are the actor's name. */
export function describeActivity({ action, entityLabel, subjectLabel }: ActivityEntry): string {
  const role = action === 'member_role_changed' && ROLES.find((other) => other === subjectLabel);
  const values = { label: entityLabel, subject: role ? t(`members.roles.${role}`) : subjectLabel };
  const subjectAction = OPTIONAL_SUBJECT_ACTIONS.find((other) => other === action);
  if (subjectAction && subjectLabel !== null) {
    return t(`activity.actionsWithSubject.${subjectAction}`, values);
  }
  // The first key must exist for every action. The second is for an action of a newer server.
  return t([`activity.actions.${action}`, 'activity.unknownAction'], values);
}

/** Returns the route of the entry's record, or null when there is none that the member can open. */
export function getActivityRoute(
  { action, entityType, entityId, incidentId }: ActivityEntry,
  permissions: Permission[],
): string | null {
  const actionRoute = ROUTES_BY_ACTION[action];
  if (actionRoute !== undefined) return actionRoute;

  const canManageDepartment = permissions.includes('manage_department');
  const routes: Record<EntityType, string | null> = {
    incident: `/incidents/${entityId}`,
    report: incidentId && `/incidents/${incidentId}/report`,
    member: `/members/${entityId}`,
    invite: `/invites/${entityId}`,
    apparatus: `/apparatus/${entityId}`,
    training_session: `/training/${entityId}`,
    certification: `/certifications/${entityId}`,
    occupancy: `/occupancies/${entityId}`,
    inspection: `/inspections/${entityId}`,
    station: canManageDepartment ? '/stations' : null,
    department: canManageDepartment
      ? (DEPARTMENT_ROUTES_BY_ACTION[action] ?? '/settings/department')
      : null,
    note: null,
  };
  return routes[entityType];
}

/** Groups `entries`, which are newest first, under one heading per date in `timeZone`. */
export function buildActivityRows(entries: ActivityEntry[], timeZone: string): ActivityListRow[] {
  const dates = entries.map(({ at }) => toZonedDate(at, timeZone));
  return entries.flatMap((entry, index): ActivityListRow[] => {
    const date = dates[index]!;
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    const row = { kind: 'entry', id: entry.id, entry, isFirst, isLast } as const;
    return isFirst ? [{ kind: 'heading', id: date, date }, row] : [row];
  });
}

/** Sets one bound, and moves the other to the same date if the range would be reversed. */
export function setDateBound(
  filter: ActivityFilter,
  bound: 'from' | 'to',
  date: string | null,
): ActivityFilter {
  const updated = { ...filter, [bound]: date };
  return isRangeReversed(updated) ? { ...updated, from: date, to: date } : updated;
}
