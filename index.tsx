import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/adapters/native';
import { Root } from '@/root';

registerRootComponent(() => <Root adapters={nativeAdapters} />);
