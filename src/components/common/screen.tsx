import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/sync/sync-banner';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { AccountContext } from '@/hooks/session/use-account';
import { t } from '@/translations';

import { navigateBack, OpenDrawerContext } from './navigation';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The button before the title. Tab screens have `menu`. */
  navigation?: 'back' | 'menu' | 'none';
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: the header, the Offline banner and the safe-area insets. */
export function Screen({ title, subtitle, navigation = 'back', actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const openDrawer = use(OpenDrawerContext);
  const isSignedIn = use(AccountContext) !== null;
  const hasMenuButton = navigation === 'menu' && openDrawer !== null;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View className="flex-1 bg-background">
      <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
        <View
          className="border-b border-border bg-surface"
          style={{ paddingTop: insets.top, ...sideInsets }}
        >
          <View className="min-h-14 flex-row items-center gap-1 p-1">
            {navigation === 'back' && (
              <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigateBack} />
            )}
            {hasMenuButton && (
              <IconButton icon={Menu} label={t('common.menu')} onPress={openDrawer} />
            )}
            <View className={cn('flex-1 pr-2', navigation !== 'back' && !hasMenuButton && 'pl-3')}>
              <Text variant="heading" role="heading" numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
        </View>
      </MaxFontScaleContext>
      <View className="flex-1" style={sideInsets}>
        {isSignedIn && <SyncBanner />}
        {children}
      </View>
    </View>
  );
}

/** The bar at the bottom of a screen that holds its main actions. */
export function ScreenFooter({ className, onLayout, children }: ViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={onLayout}
      className="border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
        <ContentColumn className={cn('gap-2 py-3', className)}>{children}</ContentColumn>
      </MaxFontScaleContext>
    </View>
  );
}

/** Adds the gutter, and keeps content at a readable width on a tablet. */
export function ContentColumn({ className, ...props }: ViewProps) {
  return <View className={cn('w-full max-w-content self-center px-4', className)} {...props} />;
}
