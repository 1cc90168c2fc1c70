import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { browserAdapters } from './adapters';

registerRootComponent(() => <Root adapters={browserAdapters} />);
