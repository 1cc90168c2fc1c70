import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/adapters';
import { AppProviders } from '@/components/shell/app-providers';

const routeContext = require.context('./app');

void preventAutoHideAsync();

/** The whole app. Each entry point passes the adapters for its platform. */
export function Root({ adapters }: { adapters: Adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
