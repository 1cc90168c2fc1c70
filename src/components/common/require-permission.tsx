import type { ReactNode } from 'react';

import type { Permission } from '@/api/schema';
import { useMembership, usePermission } from '@/hooks/departments/use-department';

import { UnavailableScreen } from './unavailable-screen';

interface RequirePermissionProps {
  permission: Permission;
  children: ReactNode;
}

/** Guards a route that a link, or a role change, can open without the permission. */
export function RequirePermission({ permission, children }: RequirePermissionProps) {
  const { department } = useMembership();
  if (usePermission(permission)) return children;
  return <UnavailableScreen title={department.name} reason="noPermission" />;
}
