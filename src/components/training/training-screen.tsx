import { router, useLocalSearchParams } from 'expo-router';

import { CertificationsTab } from '@/components/certifications/certifications-tab';
import { Screen } from '@/components/common/screen';
import { TabBar } from '@/components/ui/tab-bar';
import { usePermission } from '@/hooks/departments/use-department';
import { t } from '@/translations';

import { HoursTab } from './hours-tab';
import { SessionsTab } from './sessions-tab';

const TABS = ['sessions', 'certifications', 'hours'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: t(`training.tabs.${value}`) }));

export function TrainingScreen() {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((value) => value === params.tab) ?? 'sessions';
  const canManage = usePermission('manage_training');

  return (
    <Screen title={t('training.title')} subtitle={canManage ? undefined : t('training.ownRecord')}>
      <TabBar
        options={TAB_OPTIONS}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'sessions' && <SessionsTab />}
      {tab === 'certifications' && <CertificationsTab />}
      {tab === 'hours' && <HoursTab />}
    </Screen>
  );
}
