import { Share } from 'react-native';

import type { SharingAdapter } from '@/adapters/sharing';

export const nativeSharing: SharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
