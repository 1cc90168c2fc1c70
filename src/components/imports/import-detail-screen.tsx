import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import type { Import, ImportStatus } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { QueryScreen } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { IconTile } from '@/components/ui/icon-tile';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useImport } from '@/hooks/imports/use-imports';
import {
  countRemainingRecords,
  describeImportResult,
  formatRecordCount,
  getImportProgress,
  hasUndoStarted,
  IMPORT_STATUS_TONES,
  isImportInProgress,
  isUndoInterrupted,
} from '@/lib/imports';
import { formatDateTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { ImportActions } from './import-actions';
import { ImportCounts } from './import-counts';
import { ProgressMeter } from './progress-meter';

const STATUS_ICONS: Record<ImportStatus, LucideIcon> = {
  previewed: FileSpreadsheet,
  running: FileSpreadsheet,
  completed: CircleCheck,
  failed: TriangleAlert,
  undoing: Undo,
  undone: Undo,
};

function describeStatus(record: Import) {
  const key = isUndoInterrupted(record)
    ? 'undo.interrupted'
    : (`statuses.${record.status}` as const);
  return { title: t(`imports.${key}.title`), message: t(`imports.${key}.message`) };
}

export function ImportDetailScreen({ id }: { id: string }) {
  const query = useImport(id);
  const timeZone = useTimeZone();

  return (
    <QueryScreen query={query} title={t('imports.title')}>
      {(record) => (
        <Screen
          title={record.fileName}
          subtitle={joinDetails(formatDateTime(record.createdAt, timeZone), record.createdByName)}
        >
          <ScrollContent onRefresh={query.refetch}>
            <View aria-live="polite" className="-my-3">
              <EmptyState
                icon={STATUS_ICONS[record.status]}
                tone={IMPORT_STATUS_TONES[record.status]}
                {...describeStatus(record)}
              />
            </View>
            <ImportResult record={record} />
          </ScrollContent>
          {!isImportInProgress(record) && <ImportActions record={record} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function ImportResult({ record }: { record: Import }) {
  if (isImportInProgress(record)) {
    return (
      <Section>
        <ProgressMeter label={describeImportResult(record)} fraction={getImportProgress(record)} />
      </Section>
    );
  }
  if (!hasUndoStarted(record)) return <ImportCounts record={record} />;

  const remainingCount = countRemainingRecords(record);
  const isUndone = record.status === 'undone';
  return (
    <RowGroup>
      <ListRow title={describeImportResult(record)} leading={<IconTile icon={Trash} />} />
      {remainingCount > 0 && (
        <ListRow
          title={t(isUndone ? 'imports.counts.kept' : 'imports.counts.remaining', {
            records: formatRecordCount(record.entityType, remainingCount),
          })}
          subtitle={isUndone ? t('imports.counts.keptDetail') : undefined}
          leading={<IconTile icon={isUndone ? Link : Undo} tone="primary" />}
        />
      )}
    </RowGroup>
  );
}
