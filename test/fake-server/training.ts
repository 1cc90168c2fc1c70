import { randomUUID } from 'node:crypto';

import type { TrainingSessionDetail, TrainingSessionSummary } from '@/api/schema';
import { filterBySearch } from '@/lib/text';
import { buildSessionValues, sessionFormSchema } from '@/lib/training-forms';

import type { Caller } from './caller';
import { defineTable, MEMBERS } from './database';
import { buildPage, throwFieldError } from './responses';
import type { FakeRouter } from './router';

const SESSIONS = defineTable<TrainingSessionSummary>();

export function canReadTrainingRecord(caller: Caller, memberId: string): boolean {
  return memberId === caller.member.id || caller.hasPermission('manage_training');
}

function validateSession(caller: Caller, session: TrainingSessionSummary) {
  const { error } = sessionFormSchema.safeParse(buildSessionValues(session));
  if (error) throwFieldError(String(error.issues[0]?.path[0]), 'invalid_value');
  if (!session.attendeeIds.every((id) => caller.getTable(MEMBERS).findRow(id)))
    throwFieldError('attendeeIds', 'unknown_reference');
  return session;
}

function buildDetail(caller: Caller, session: TrainingSessionSummary): TrainingSessionDetail {
  const attendees = caller
    .getTable(MEMBERS)
    .rows.filter(({ id }) => session.attendeeIds.includes(id) && canReadTrainingRecord(caller, id))
    .map(({ id, name, rank, active }) => ({ memberId: id, name, rank, active }));
  return { ...session, attendees, attendeeIds: attendees.map(({ memberId }) => memberId) };
}

export function addTrainingRoutes(router: FakeRouter) {
  router.addRoute('post', '/training', ({ body }, caller) => {
    caller.requirePermission('manage_training');
    const table = caller.getTable(SESSIONS);
    const session = validateSession(caller, {
      ...body,
      id: body.id ?? randomUUID(),
      departmentId: caller.department.id,
      category: body.category ?? 'other',
      attendeeIds: body.attendeeIds ?? [],
    });
    return buildDetail(caller, table.findRow(session.id) ?? table.insertRow(session));
  });

  router.addRoute('get', '/training', ({ query = {} }, caller) => {
    const memberId = caller.hasPermission('manage_training') ? query.memberId : caller.member.id;
    const sessions = filterBySearch(
      caller.getTable(SESSIONS).rows,
      query.search ?? '',
      ({ topic, instructor }) => `${topic} ${instructor}`,
    )
      .filter(({ attendeeIds }) => !memberId || attendeeIds.includes(memberId))
      .filter(({ category }) => !query.category || category === query.category)
      .filter(({ date }) => date >= (query.from ?? date) && date <= (query.to ?? date))
      .sort((first, second) => second.date.localeCompare(first.date))
      .map((session) => buildDetail(caller, session));
    return buildPage(sessions, query);
  });

  router.addRoute('get', '/training/{id}', ({ path }, caller) => {
    const session = caller.getTable(SESSIONS).getRow(path.id);
    if (!session.attendeeIds.includes(caller.member.id))
      caller.requirePermission('manage_training');
    return buildDetail(caller, session);
  });

  router.addRoute('patch', '/training/{id}', ({ path, body }, caller) => {
    caller.requirePermission('manage_training');
    return buildDetail(caller, Object.assign(caller.getTable(SESSIONS).getRow(path.id), body));
  });

  router.addRoute('delete', '/training/{id}', ({ path }, caller) => {
    caller.requirePermission('manage_training');
    const table = caller.getTable(SESSIONS);
    table.deleteRow(table.getRow(path.id).id);
  });
}
