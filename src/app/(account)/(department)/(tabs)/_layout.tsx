import { Tabs } from 'expo-router/js-tabs';
import Building from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';

import { BottomTabBar, buildTabOptions } from '@/components/shell/bottom-tab-bar';
import { useReportBadgeCount } from '@/hooks/reports/use-report-lists';
import { t } from '@/translations';

export default function TabsLayout() {
  const reportCount = useReportBadgeCount();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <BottomTabBar {...props} />}>
      <Tabs.Screen name="index" options={buildTabOptions(t('common.tabs.home'), CalendarDays)} />
      <Tabs.Screen name="map" options={buildTabOptions(t('common.tabs.map'), MapIcon)} />
      <Tabs.Screen
        name="reports"
        options={buildTabOptions(t('common.tabs.reports'), FileText, reportCount)}
      />
      <Tabs.Screen
        name="department"
        options={buildTabOptions(t('common.tabs.department'), Building)}
      />
      <Tabs.Screen name="settings" options={buildTabOptions(t('common.tabs.settings'), Settings)} />
    </Tabs>
  );
}
