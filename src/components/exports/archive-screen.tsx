import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';

import { ListRow, RowGroup } from '@/components/common/list-row';
import { ErrorNotice, Notice } from '@/components/common/notice';
import { Screen, ScreenFooter } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { GroupHeading } from '@/components/common/section';
import { UnsavedChangesGuard } from '@/components/forms/unsaved-changes-guard';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/departments/use-department';
import { useArchiveExport } from '@/hooks/exports/use-exports';
import { describeDownloadError, useFileDownload } from '@/hooks/exports/use-file-download';
import { formatFileSize } from '@/lib/file-sizes';
import { t } from '@/translations';

const CONTENTS = [
  { key: 'records', icon: Database },
  { key: 'media', icon: Images },
  { key: 'spreadsheets', icon: FileSpreadsheet },
  { key: 'format', icon: BookOpen },
] as const;

export function ArchiveScreen() {
  const { department } = useMembership();
  const download = useFileDownload(useArchiveExport());

  return (
    <Screen title={t('exports.archive.title')} subtitle={department.name}>
      <ScrollContent>
        <GroupHeading title={t('exports.archive.contentsTitle')} />
        <RowGroup>
          {CONTENTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`exports.archive.contents.${key}.title`)}
              subtitle={t(`exports.archive.contents.${key}.description`)}
              leading={<IconTile icon={icon} tone="primary" />}
            />
          ))}
        </RowGroup>
        <Notice
          tone="neutral"
          icon={Lock}
          title={t('exports.archive.privacyTitle')}
          message={t('exports.archive.privacyMessage')}
        />
        <Text variant="secondary">{t('exports.archive.sizeHint')}</Text>
      </ScrollContent>
      <ScreenFooter>
        <ArchiveActions download={download} />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasUnsavedChanges={download.isDownloading}
        text={t('exports.archive.discard', { returnObjects: true })}
      />
    </Screen>
  );
}

function ArchiveActions({ download }: { download: ReturnType<typeof useFileDownload> }) {
  const { file, error, isDownloading, receivedBytes } = download;

  if (file) {
    return (
      <>
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('exports.archive.ready', { size: formatFileSize(file.sizeBytes) })}
          message={t('exports.archive.readyMessage')}
        />
        <Button
          icon={Share}
          label={t('exports.archive.share')}
          onPress={() => download.shareFile(file)}
        />
      </>
    );
  }

  return (
    <>
      {error && <ErrorNotice message={describeDownloadError(error)} />}
      {isDownloading && (
        <Button variant="outline" label={t('common.cancel')} onPress={download.cancelDownload} />
      )}
      <Button
        icon={Download}
        label={
          isDownloading
            ? t('exports.archive.progress', { size: formatFileSize(receivedBytes) })
            : t('exports.archive.download')
        }
        isBusy={isDownloading}
        onPress={download.startDownload}
      />
    </>
  );
}
