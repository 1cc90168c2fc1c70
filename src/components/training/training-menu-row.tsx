import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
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
      badges={[
        {
          count: expiredCount,
          tone: 'danger',
          label: t('certifications.expiredCount', { count: expiredCount }),
        },
        {
          count: expiringCount,
          tone: 'warning',
          label: t('certifications.expiringCount', { count: expiringCount }),
        },
      ]}
    />
  );
}
