import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';

import { AppStack } from '@/components/shell/app-stack';
import { AccountContext, useSessionState } from '@/hooks/session/use-account';

export default function AccountLayout() {
  const { account } = useSessionState();
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>
          <AppStack />
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
