import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Table from 'lucide-react-native/icons/table';

import type { Import } from '@/api/schema';
import { ENTITY_TYPE_ICONS } from '@/components/activity/entity-types';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { GroupHeading } from '@/components/common/section';
import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { NerisExportRow } from '@/components/neris/neris-rows';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { useMembership, useTimeZone, useToday } from '@/hooks/departments/use-department';
import { useImports } from '@/hooks/imports/use-imports';
import { formatShortDate } from '@/lib/dates';
import { describeImportResult, IMPORT_STATUS_TONES } from '@/lib/imports';
import { toZonedDate } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

export function ImportExportScreen() {
  const { department } = useMembership();
  const query = useImports();
  const today = useToday();

  return (
    <Screen title={t('imports.overview.title')} subtitle={department.name}>
      <PagedList
        query={query}
        renderItem={(record) => <ImportRow record={record} today={today} />}
        header={
          <ContentColumn className="gap-3 pt-3">
            <RowGroup>
              <DepartmentMenuRow
                icon={FileUp}
                title={t('imports.new')}
                subtitle={t('imports.overview.newSummary')}
                href="/imports/new"
              />
            </RowGroup>
            <RowGroup>
              <DepartmentMenuRow
                icon={Table}
                tone="neutral"
                title={t('exports.lists.title')}
                subtitle={t('exports.lists.summary')}
                href="/exports"
              />
              <DepartmentMenuRow
                icon={FolderArchive}
                tone="neutral"
                title={t('exports.archive.title')}
                subtitle={t('exports.archive.summary')}
                href="/exports/archive"
              />
              <NerisExportRow />
            </RowGroup>
            <GroupHeading title={t('imports.overview.history')} />
          </ContentColumn>
        }
        emptyState={
          <Card>
            <EmptyState
              isCompact
              icon={FileSpreadsheet}
              title={t('imports.overview.emptyTitle')}
              message={t('imports.overview.emptyMessage')}
            />
          </Card>
        }
      />
    </Screen>
  );
}

function ImportRow({ record, today }: { record: Import; today: string }) {
  const { status, errorCount } = record;
  const date = formatShortDate(toZonedDate(record.createdAt, useTimeZone()), today);

  return (
    <ListRow
      hasChevron
      title={record.fileName}
      subtitle={joinDetails(date, describeImportResult(record))}
      leading={<IconTile icon={ENTITY_TYPE_ICONS[record.entityType]} />}
      onPress={() => router.navigate(`/imports/${record.id}`)}
    >
      <BadgeRow>
        <Badge tone={IMPORT_STATUS_TONES[status]} label={t(`imports.statuses.${status}.label`)} />
        {status === 'completed' && errorCount > 0 && (
          <Badge tone="danger" label={t('imports.counts.rejected', { count: errorCount })} />
        )}
      </BadgeRow>
    </ListRow>
  );
}
