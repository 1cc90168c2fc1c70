import type { FakeAuthApi } from '@dev/fake-auth-api';
import type { AxiosHeaders } from 'axios';

import type { Permission, Role } from '@/api/schema';

import { type FakeDatabase, MEMBERS, type TableKey } from './database';
import { throwProblem } from './responses';

export const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
  admin: [
    'dispatch_incidents',
    'view_locations',
    'void_incidents',
    'review_reports',
    'manage_training',
    'manage_members',
    'manage_apparatus',
    'manage_occupancies',
    'manage_department',
  ],
  dispatcher: ['dispatch_incidents', 'view_locations'],
  training_officer: ['manage_training'],
  responder: [],
};

/** The sender of a request. Reading a property authenticates, and throws 401 or 403. */
export class Caller {
  constructor(
    private readonly authApi: FakeAuthApi,
    private readonly database: FakeDatabase,
    private readonly headers: AxiosHeaders,
  ) {}

  get session() {
    return this.authApi.getSession(
      'accessToken',
      String(this.headers.get('Authorization')).replace('Bearer ', ''),
    );
  }

  get department() {
    return this.resolveMembership().department.record;
  }

  get member() {
    return this.resolveMembership().member;
  }

  getTable<Row extends { id: string }>(key: TableKey<Row>) {
    return this.resolveMembership().department.getTable(key);
  }

  hasPermission(permission: Permission): boolean {
    return ROLE_PERMISSIONS[this.member.role].includes(permission);
  }

  requirePermission(permission: Permission): void {
    if (!this.hasPermission(permission)) throwProblem(403, 'permission_denied');
  }

  private resolveMembership() {
    const { user } = this.session;
    const department = this.database.departments.find(
      ({ record }) => record.id === this.headers.get('X-Department-Id'),
    );
    const member = department?.getTable(MEMBERS).rows.find(({ userId }) => userId === user.id);
    if (!department || !member) throwProblem(403, 'not_member');
    if (!member.active) throwProblem(403, 'member_deactivated');
    return { department, member };
  }
}
