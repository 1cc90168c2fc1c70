import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { Badge } from '@/components/ui/badge';
import { useCertificationCounts } from '@/hooks/certifications/use-certifications';
import { useToday } from '@/hooks/departments/use-department';
import { useRecentTrainingSessions } from '@/hooks/training/use-training';
import { formatShortDate } from '@/lib/dates';
import { t } from '@/translations';

export function TrainingMenuRow() {
  const lastSession = useRecentTrainingSessions().data?.[0];
  const { expiredCount = 0, expiringCount = 0 } = useCertificationCounts().data ?? {};
  const today = useToday();

  return (
    <DepartmentMenuRow
      href="/training"
      icon={GraduationCap}
      title={t('training.title')}
      subtitle={
        lastSession
          ? t('training.menu.lastSession', { date: formatShortDate(lastSession.date, today) })
          : t('training.menu.description')
      }
      trailing={
        <View className="items-end gap-1">
          {expiredCount > 0 && (
            <Badge
              tone="danger"
              label={t('certifications.expiredCount', { count: expiredCount })}
            />
          )}
          {expiringCount > 0 && (
            <Badge
              tone="warning"
              label={t('certifications.expiringCount', { count: expiringCount })}
            />
          )}
        </View>
      }
    />
  );
}
