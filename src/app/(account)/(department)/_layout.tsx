import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect } from 'expo-router';

import { AppStack } from '@/components/shell/app-stack';
import { DepartmentShell } from '@/components/shell/department-shell';
import { DepartmentServicesContext, MembershipContext } from '@/hooks/departments/use-department';
import { useSelectedMembership } from '@/hooks/departments/use-memberships';
import { useAccount } from '@/hooks/session/use-account';

// A link to a record opens it above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function DepartmentLayout() {
  const account = useAccount();
  const membership = useSelectedMembership();
  if (!membership) return <Redirect href="/departments" />;

  const services = account.getDepartment(membership.department.id);
  return (
    <DepartmentServicesContext key={services.departmentId} value={services}>
      <MembershipContext value={membership}>
        <QueryClientProvider client={services.queryClient}>
          <DepartmentShell>
            <AppStack />
          </DepartmentShell>
        </QueryClientProvider>
      </MembershipContext>
    </DepartmentServicesContext>
  );
}
