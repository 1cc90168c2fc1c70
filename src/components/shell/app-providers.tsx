import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from '@/adapters';
import { useLoadedServices } from '@/hooks/common/use-loaded-services';
import { ServicesContext, usePreference } from '@/hooks/common/use-services';

import { CrashScreen } from './crash-screen';
import { ThemeProvider } from './theme-provider';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { services, hasFailed, retryLoading } = useLoadedServices(adapters);
  const isReady = (areFontsLoaded || fontError !== null) && (services !== undefined || hasFailed);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (!services) {
    return (
      <ThemeProvider preference="system">
        <CrashScreen cause="storage" onRetry={retryLoading} />
      </ThemeProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <PreferredTheme>{children}</PreferredTheme>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

function PreferredTheme({ children }: { children: ReactNode }) {
  const [theme] = usePreference('theme');
  return <ThemeProvider preference={theme}>{children}</ThemeProvider>;
}
