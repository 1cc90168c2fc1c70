import CopyCheck from 'lucide-react-native/icons/copy-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { downloadRejectedRows } from '@/api/imports';
import type { Import } from '@/api/schema';
import { ENTITY_TYPE_ICONS } from '@/components/activity/entity-types';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { DownloadRow } from '@/components/exports/download-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatDate } from '@/lib/dates';
import { describeImportResult, formatRecordCount } from '@/lib/imports';
import { toZonedDate } from '@/lib/instants';
import { preventWrapping } from '@/lib/text';
import { t } from '@/translations';

/** What an import will do, or has done, with the rows of its file. */
export function ImportCounts({ record }: { record: Import }) {
  const { entityType, plannedCount, skippedCount } = record;
  const title =
    record.status === 'previewed'
      ? t('imports.counts.planned', { records: formatRecordCount(entityType, plannedCount) })
      : describeImportResult(record);

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={t('imports.counts.rows', { count: record.rowCount })}
        leading={
          <IconTile
            icon={ENTITY_TYPE_ICONS[entityType]}
            tone={plannedCount > 0 ? 'success' : 'neutral'}
          />
        }
      />
      {skippedCount > 0 && (
        <ListRow
          title={t('imports.counts.skipped', { count: skippedCount })}
          subtitle={t('imports.counts.skippedDetail')}
          leading={<IconTile icon={CopyCheck} />}
        />
      )}
      {record.errorCount > 0 && <RejectedCountRow record={record} />}
    </RowGroup>
  );
}

function RejectedCountRow({ record }: { record: Import }) {
  const { id, fileName, fileExpiresAt } = record;
  const timeZone = useTimeZone();
  const rowProps = {
    title: t('imports.counts.rejected', { count: record.errorCount }),
    leading: <IconTile icon={TriangleAlert} tone="danger" />,
  };
  if (!fileExpiresAt) return <ListRow subtitle={t('imports.counts.fileExpired')} {...rowProps} />;

  return (
    <DownloadRow
      subtitle={t('imports.counts.rejectedDetail', {
        date: preventWrapping(formatDate(toZonedDate(fileExpiresAt, timeZone), 'monthDay')),
      })}
      download={{
        baseName: t('imports.counts.rejectedFileName', { name: fileName.replace(/\.\w+$/, '') }),
        extension: 'csv',
        sendRequest: (client, overrides) => downloadRejectedRows(client, id, overrides),
      }}
      {...rowProps}
    />
  );
}
