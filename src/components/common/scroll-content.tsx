import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from './screen';
import { useRefreshControl } from './use-refresh-control';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  className?: string;
  children: ReactNode;
}

/** A scrolling column of cards. A list that can grow uses `PagedList` instead. */
export function ScrollContent({ onRefresh, className, children }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <ContentColumn className={cn('grow gap-3 py-3', className)}>{children}</ContentColumn>
    </ScrollView>
  );
}
