import History from 'lucide-react-native/icons/history';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { useRecentActivity } from '@/hooks/activity/use-activity';
import { useNow } from '@/hooks/common/use-now';
import { formatTimeAgo } from '@/lib/instants';
import { t } from '@/translations';

export function ActivityMenuRow() {
  const entry = useRecentActivity({ limit: 1 }).data?.items[0];
  const now = useNow();
  return (
    <DepartmentMenuRow
      icon={History}
      tone="neutral"
      title={t('activity.title')}
      subtitle={entry && t('activity.lastEntry', { time: formatTimeAgo(entry.at, now) })}
      href="/activity"
    />
  );
}
