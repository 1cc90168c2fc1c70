import { type ErrorBoundaryProps, Stack } from 'expo-router';

import { AppStack } from '@/components/shell/app-stack';
import { CrashScreen } from '@/components/shell/crash-screen';
import { DoubleTapGuard } from '@/components/shell/double-tap-guard';
import { SheetHost } from '@/components/shell/sheet-host';
import { ToastHost } from '@/components/shell/toast-host';
import { useSessionState } from '@/hooks/session/use-account';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <CrashScreen cause="render" onRetry={retry} />;
}

export default function RootLayout() {
  const isSignedIn = useSessionState().account !== null;
  return (
    <>
      <SheetHost>
        <AppStack>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="server" />
          </Stack.Protected>
        </AppStack>
      </SheetHost>
      {/* It follows `SheetHost`, so that it also covers the sheets. */}
      <DoubleTapGuard />
      <ToastHost />
    </>
  );
}
