import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Drawer } from 'react-native-drawer-layout';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IncidentAlertHost } from '@/components/alerts/incident-alert-host';
import { OpenDrawerContext } from '@/components/common/navigation';
import { BackgroundQueries } from '@/components/sync/background-queries';
import { useBackHandler } from '@/hooks/common/use-back-handler';
import { useIsWideLayout } from '@/hooks/common/use-layout';
import { useTheme } from '@/hooks/common/use-theme';
import { t } from '@/translations';

import { DrawerContent } from './drawer-content';
import { sidebarStore } from './sidebar-store';

const DRAWER_WIDTH = 288;

/** Surrounds a department's screens with the drawer, which is a fixed sidebar on a wide screen. */
export function DepartmentShell({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const insetsBesideSidebar = useMemo(() => ({ ...insets, left: 0 }), [insets]);
  const [isOpen, setIsOpen] = useState(false);
  const openDrawer = useCallback(() => setIsOpen(true), []);
  const closeDrawer = useCallback(() => setIsOpen(false), []);
  useBackHandler(isOpen && !isWide, closeDrawer);
  useFocusEffect(
    useCallback(() => {
      if (!isWide) return;
      sidebarStore.setState({ width: DRAWER_WIDTH });
      return () => sidebarStore.setState({ width: 0 });
    }, [isWide]),
  );

  return (
    <BackgroundQueries>
      <Drawer
        open={isOpen}
        onOpen={openDrawer}
        onClose={closeDrawer}
        drawerType={isWide ? 'permanent' : 'front'}
        // A swipe from the edge is the system's back gesture.
        swipeEnabled={isOpen}
        overlayAccessibilityLabel={t('common.dismiss')}
        drawerStyle={{ width: DRAWER_WIDTH, backgroundColor: colors.surface }}
        renderDrawerContent={() => (
          <DrawerContent isVisible={isOpen || isWide} onNavigate={closeDrawer} />
        )}
      >
        <OpenDrawerContext value={isWide ? null : openDrawer}>
          <SafeAreaInsetsContext value={isWide ? insetsBesideSidebar : insets}>
            <IncidentAlertHost>{children}</IncidentAlertHost>
          </SafeAreaInsetsContext>
        </OpenDrawerContext>
      </Drawer>
    </BackgroundQueries>
  );
}
