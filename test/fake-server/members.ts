import { randomUUID } from 'node:crypto';

import type { Member } from '@/api/schema';
import { canSignIn } from '@/lib/members';

import { MEMBERS } from './database';
import { buildPage, getCurrentTime, throwProblem } from './responses';
import type { FakeRouter } from './router';

export function buildMember(
  fields: Pick<Member, 'departmentId' | 'name'> & Partial<Member>,
): Member {
  return {
    id: randomUUID(),
    userId: null,
    email: null,
    rank: '',
    role: 'responder',
    phone: null,
    stationId: null,
    stationName: null,
    active: true,
    joinedAt: getCurrentTime(),
    ...fields,
  };
}

function canAdminister(member: Member): boolean {
  return member.role === 'admin' && canSignIn(member);
}

export function addMemberRoutes(router: FakeRouter) {
  router.addRoute('get', '/members', ({ query }, caller) => {
    const members = caller
      .getTable(MEMBERS)
      .rows.toSorted((first, second) => first.name.localeCompare(second.name));
    return buildPage(members, query);
  });

  router.addRoute('get', '/members/{id}', ({ path }, caller) =>
    caller.getTable(MEMBERS).getRow(path.id),
  );

  router.addRoute('post', '/members', ({ body }, caller) => {
    caller.requirePermission('manage_members');
    const members = caller.getTable(MEMBERS);
    const member = buildMember({ departmentId: caller.department.id, name: body.name });
    return members.findRow(body.id) ?? members.insertRow(Object.assign(member, body));
  });

  router.addRoute('patch', '/members/{id}', ({ path, body }, caller) => {
    caller.requirePermission('manage_members');
    const members = caller.getTable(MEMBERS);
    const stored = members.getRow(path.id);
    const edited = Object.assign({ ...stored }, body);
    const hasAdmin = members.rows.some((row) => canAdminister(row === stored ? edited : row));
    return hasAdmin ? Object.assign(stored, edited) : throwProblem(409, 'last_admin');
  });

  router.addRoute('get', '/members/{id}/responses', () => buildPage([]));
  router.addRoute('get', '/stations', () => buildPage([]));
}
