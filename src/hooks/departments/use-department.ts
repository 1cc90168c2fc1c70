import { createContext } from 'react';

import type { Membership, Permission } from '@/api/schema';
import { useClockValue } from '@/hooks/common/use-now';
import { useRequiredContext } from '@/hooks/common/use-required-context';
import { toZonedDate } from '@/lib/instants';
import type { DepartmentServices } from '@/services/department';

export const MembershipContext = createContext<Membership | null>(null);
export const DepartmentServicesContext = createContext<DepartmentServices | null>(null);

/** Returns the open department, and the signed-in member's record in it. */
export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

export function useDepartmentServices(): DepartmentServices {
  return useRequiredContext(DepartmentServicesContext, 'DepartmentServicesContext');
}

export function usePermission(permission: Permission): boolean {
  return useMembership().permissions.includes(permission);
}

export function useTimeZone(): string {
  return useMembership().department.timeZone;
}

/** Returns the current date in the department's time zone. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useClockValue((now) => toZonedDate(now, timeZone));
}
