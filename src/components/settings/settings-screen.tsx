import Constants from 'expo-constants';

import { AccountRows } from '@/components/account/account-rows';
import { EmailAlertsRow } from '@/components/alerts/email-alerts-row';
import { RowGroup } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { GroupHeading, Section } from '@/components/common/section';
import { LocationPreferenceRow } from '@/components/location/location-preference-row';
import { PrePlanStorageRow } from '@/components/pre-plans/pre-plan-storage-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/hooks/common/use-services';
import { t } from '@/translations';

import { DepartmentRows } from './department-rows';
import { ProfileRows } from './profile-rows';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

export function SettingsScreen() {
  const [theme, setTheme] = usePreference('theme');

  return (
    <Screen title={t('common.tabs.settings')} navigation="menu">
      <ScrollContent>
        <ProfileRows />
        <RowGroup>
          <LocationPreferenceRow />
          <EmailAlertsRow />
          <PrePlanStorageRow />
        </RowGroup>
        <Section title={t('settings.theme')}>
          <SegmentedControl options={THEME_OPTIONS} value={theme} onChange={setTheme} />
        </Section>
        <GroupHeading title={t('common.tabs.department')} />
        <DepartmentRows />
        <GroupHeading title={t('account.title')} />
        <AccountRows />
        <Text variant="caption" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
