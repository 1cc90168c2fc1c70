import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout, useIsShortLayout } from '@/hooks/common/use-layout';

import { MarkerMap, type MarkerMapProps } from './marker-map';

const PANEL_RADIUS = 24;
const BOTTOM_PANEL_STYLE = {
  marginTop: -PANEL_RADIUS,
  borderTopLeftRadius: PANEL_RADIUS,
  borderTopRightRadius: PANEL_RADIUS,
};

interface MapPanelLayoutProps extends Omit<MarkerMapProps, 'bottomInset'> {
  /** False while the panel holds an empty, loading or error state, which needs more height. */
  hasRows: boolean;
  safeBottomInset: number;
  children: ReactNode;
}

/** A map with a panel that overlaps its bottom edge. In a short window the panel is beside it. */
export function MapPanelLayout({
  hasRows,
  safeBottomInset,
  children,
  ...mapProps
}: MapPanelLayoutProps) {
  const isSidePanel = useIsShortLayout();
  const rowsMaxHeight = useIsNarrowLayout() ? '34%' : '42%';
  const maxHeight = hasRows ? rowsMaxHeight : '60%';

  return (
    <View className={cn('flex-1', isSidePanel && 'flex-row')}>
      <MarkerMap bottomInset={isSidePanel ? safeBottomInset : PANEL_RADIUS} {...mapProps} />
      <View
        className={cn(
          'overflow-hidden border-border bg-surface',
          isSidePanel ? 'w-1/2 border-l' : 'border border-b-0',
        )}
        style={!isSidePanel && [BOTTOM_PANEL_STYLE, { maxHeight }]}
      >
        {children}
      </View>
    </View>
  );
}
