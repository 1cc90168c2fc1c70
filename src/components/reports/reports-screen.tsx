import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { EmptyState } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ExportButton } from '@/components/exports/export-button';
import { Button } from '@/components/ui/button';
import { TabBar } from '@/components/ui/tab-bar';
import { useNow } from '@/hooks/common/use-now';
import { useMembership, usePermission } from '@/hooks/departments/use-department';
import {
  type ReportListName,
  useReportCounts,
  useReportList,
} from '@/hooks/reports/use-report-lists';
import { t } from '@/translations';

import { ReportListRow } from './report-list-row';

const MEMBER_LISTS = ['drafts', 'unreported'] as const;
const REVIEWER_LISTS = ['review', ...MEMBER_LISTS, 'otherDrafts'] as const;

const EXPORT_LISTS_BY_NAME = {
  review: 'submitted-reports',
  drafts: 'draft-reports',
  unreported: 'unreported-incidents',
  otherDrafts: 'other-drafts',
} as const;

export function ReportsScreen() {
  const { department } = useMembership();
  const listNames = usePermission('review_reports') ? REVIEWER_LISTS : MEMBER_LISTS;
  const [selectedName, setSelectedName] = useState<ReportListName>();
  const counts = useReportCounts();
  // The first list to have rows is selected once, so that it stays open when its last row is done.
  const firstNameWithRows = listNames.find((name) => counts[name] > 0);
  if (!selectedName && firstNameWithRows) setSelectedName(firstNameWithRows);
  const listName = listNames.find((name) => name === selectedName) ?? listNames[0];
  const query = useReportList(listName);
  const now = useNow();

  const options = listNames.map((value) => ({ value, label: t(`reports.lists.${value}.label`) }));

  return (
    <Screen
      navigation="menu"
      title={t('common.tabs.reports')}
      subtitle={department.name}
      actions={counts[listName] > 0 && <ExportButton list={EXPORT_LISTS_BY_NAME[listName]} />}
    >
      <TabBar options={options} counts={counts} value={listName} onChange={setSelectedName} />
      <PagedList
        key={listName}
        query={query}
        renderItem={(row) => <ReportListRow row={row} now={now} />}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t(`reports.lists.${listName}.emptyTitle`)}
            message={t(`reports.lists.${listName}.emptyMessage`)}
          >
            {listName !== 'unreported' && counts.unreported > 0 && (
              <Button
                variant="outline"
                label={t('reports.lists.showUnreported')}
                onPress={() => setSelectedName('unreported')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
