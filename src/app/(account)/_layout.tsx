import { QueryClientProvider } from '@tanstack/react-query';

import { AccountSetupGate } from '@/components/account/account-setup-gate';
import { AppStack } from '@/components/shell/app-stack';
import { AccountContext, useSessionState } from '@/hooks/session/use-account';

export default function AccountLayout() {
  const { account } = useSessionState();
  if (!account) return null;

  return (
    <AccountContext key={account.credentials.instanceId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountSetupGate>
          <AppStack />
        </AccountSetupGate>
      </QueryClientProvider>
    </AccountContext>
  );
}
