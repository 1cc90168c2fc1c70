import { QueryClientContext } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';

import { DepartmentServicesContext, MembershipContext } from '@/hooks/departments/use-department';
import { AccountContext } from '@/hooks/session/use-account';

/** Returns a function that gives the caller's contexts to content that a portal renders elsewhere. */
export function useContextBridge() {
  const account = use(AccountContext);
  const department = use(DepartmentServicesContext);
  const membership = use(MembershipContext);
  const queryClient = use(QueryClientContext);

  return function provideContexts(content: ReactNode) {
    return (
      <AccountContext value={account}>
        <DepartmentServicesContext value={department}>
          <MembershipContext value={membership}>
            <QueryClientContext value={queryClient}>{content}</QueryClientContext>
          </MembershipContext>
        </DepartmentServicesContext>
      </AccountContext>
    );
  };
}
