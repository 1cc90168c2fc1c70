import type { SharingAdapter } from '@/adapters/sharing';

export const browserSharing: SharingAdapter = {
  shareText: (text) => navigator.clipboard.writeText(text),
};
