import type { ListExport } from '@/api/exports';
import { Pressable } from '@/components/ui/pressable';
import { usePermission } from '@/hooks/departments/use-department';
import { useListExport } from '@/hooks/exports/use-exports';
import { showDownloadError, useFileDownload } from '@/hooks/exports/use-file-download';
import { t } from '@/translations';

import { DownloadIcon } from './download-row';

/** Shares a list as CSV, with its current filters. It renders nothing for a role that cannot. */
export function ExportButton(props: ListExport) {
  const { startDownload, isDownloading } = useFileDownload(useListExport(props), showDownloadError);
  if (!usePermission('manage_department')) return null;

  return (
    <Pressable
      aria-label={t('exports.action')}
      aria-busy={isDownloading}
      onPress={startDownload}
      className="h-12 w-12 items-center justify-center rounded-full"
    >
      <DownloadIcon isDownloading={isDownloading} />
    </Pressable>
  );
}
