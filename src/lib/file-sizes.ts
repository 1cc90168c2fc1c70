import { t } from '@/translations';

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1e6
    ? t('common.kilobytes', { size: Math.ceil(sizeBytes / 1e3) })
    : t('common.megabytes', { size: (sizeBytes / 1e6).toFixed(1) });
}
