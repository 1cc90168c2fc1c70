import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { registerLocationTask } from '@/services/location/location-task';

import { browserAdapters } from './adapters';

registerLocationTask(browserAdapters);
registerRootComponent(() => <Root adapters={browserAdapters} />);
