import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters/native';
import { Root } from '@/root';
import { registerLocationTask } from '@/services/location/location-task';

registerLocationTask(nativeAdapters);
registerRootComponent(() => <Root adapters={nativeAdapters} />);
