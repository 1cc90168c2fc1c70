import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common/list-row';
import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/hooks/common/use-theme';
import { showDownloadError, useFileDownload } from '@/hooks/exports/use-file-download';
import type { FileDownload } from '@/services/exports/file-downloads';
import { t } from '@/translations';

export function DownloadIcon({ isDownloading }: { isDownloading: boolean }) {
  const { colors } = useTheme();
  if (!isDownloading) return <Icon as={Share} size={22} />;
  return <ActivityIndicator aria-label={t('exports.downloading')} color={colors.primary} />;
}

interface DownloadRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  download: FileDownload;
}

/** A row that downloads a file and opens the share sheet. */
export function DownloadRow({ download, ...props }: DownloadRowProps) {
  const { startDownload, isDownloading } = useFileDownload(download, showDownloadError);
  return (
    <ListRow
      trailing={<DownloadIcon isDownloading={isDownloading} />}
      onPress={startDownload}
      {...props}
    />
  );
}
