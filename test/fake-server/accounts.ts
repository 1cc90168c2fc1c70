import { randomBytes, randomUUID } from 'node:crypto';

import type { Invite, Member, Role, User } from '@/api/schema';
import { DAY_MS } from '@/lib/instants';

import { ROLE_PERMISSIONS } from './caller';
import { defineTable, FakeDepartment, MEMBERS } from './database';
import { buildMember } from './members';
import { buildPage, getCurrentTime, throwProblem } from './responses';
import type { FakeRouter } from './router';

const INVITES = defineTable<Invite>();

function insertMember(department: FakeDepartment, user: User, role: Role): Member {
  const { id: userId, name, email } = user;
  return department
    .getTable(MEMBERS)
    .insertRow(buildMember({ departmentId: department.record.id, userId, name, email, role }));
}

export function addAccountRoutes(router: FakeRouter) {
  const { authApi, database } = router;

  router.addRoute('get', '/health', () => ({ version: '0.0.0' }));
  router.addRoute('post', '/auth/signup', ({ body }) => authApi.signUp(body));
  router.addRoute('post', '/auth/login', ({ body }) => authApi.signIn(body));
  router.addRoute('post', '/auth/magic', ({ body }) => authApi.requestMagicLink(body.email));
  router.addRoute('post', '/auth/magic/redeem', ({ body }) => authApi.redeemMagicLink(body.token));
  router.addRoute('post', '/auth/refresh', ({ body }) => authApi.refreshSession(body.refreshToken));
  router.addRoute('post', '/auth/logout', (_, { session }) => authApi.revokeSession(session));
  router.addRoute('get', '/account', (_, { session }) => session.user);

  const departmentsByCreateKey = new Map<string, FakeDepartment>();
  router.addRoute('post', '/departments', ({ body }, { session }) => {
    const createKey = `${session.user.id}/${body.id ?? randomUUID()}`;
    const stored = departmentsByCreateKey.get(createKey);
    if (stored) return stored.record;

    const department = new FakeDepartment({
      ...body,
      id: randomUUID(),
      neris: null,
      createdAt: getCurrentTime(),
    });
    departmentsByCreateKey.set(createKey, department);
    database.departments.push(department);
    insertMember(department, session.user, 'admin');
    return department.record;
  });

  router.addRoute('patch', '/departments/{id}', ({ body }, caller) => {
    caller.requirePermission('manage_department');
    return Object.assign(caller.department, body);
  });

  router.addRoute('get', '/memberships', ({ query }, { session }) => {
    const memberships = database.departments.flatMap((department) =>
      department
        .getTable(MEMBERS)
        .rows.filter(({ userId }) => userId === session.user.id)
        .map((member) => ({
          department: department.record,
          member,
          permissions: ROLE_PERMISSIONS[member.role],
          utcOffsets: [],
        })),
    );
    return buildPage(memberships, query);
  });

  router.addRoute('get', '/invites', ({ query }, caller) => {
    caller.requirePermission('manage_members');
    const invites = caller.getTable(INVITES).rows.filter(({ usedAt }) => usedAt === null);
    return buildPage(invites.reverse(), query);
  });

  router.addRoute('post', '/invites', ({ body }, caller) => {
    caller.requirePermission('manage_members');
    return caller.getTable(INVITES).insertRow({
      id: body.id ?? randomUUID(),
      departmentId: caller.department.id,
      email: body.email,
      role: body.role,
      code: randomBytes(4).toString('hex').toUpperCase(),
      memberId: null,
      memberName: null,
      createdAt: getCurrentTime(),
      expiresAt: new Date(Date.now() + 7 * DAY_MS).toISOString(),
      usedAt: null,
    });
  });

  router.addRoute('delete', '/invites/{id}', ({ path }, caller) => {
    caller.requirePermission('manage_members');
    const table = caller.getTable(INVITES);
    table.deleteRow(table.getRow(path.id).id);
  });

  router.addRoute('post', '/invites/redeem', ({ body }, { session }) => {
    const code = body.code.toUpperCase().replace(/\W/g, '');
    for (const department of database.departments) {
      const invite = department.getTable(INVITES).rows.find((other) => other.code === code);
      if (!invite) continue;
      if (invite.usedAt) throwProblem(409, 'invite_already_used');
      invite.usedAt = getCurrentTime();
      return insertMember(department, session.user, invite.role);
    }
    return throwProblem(404, 'invite_not_found');
  });
}
