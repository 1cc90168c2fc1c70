import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type Tone, TONE_CLASSES } from '@/lib/theme';
import { t } from '@/translations';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** For use inside a card. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <View
      className={cn(
        'grow items-center justify-center px-6',
        isCompact ? 'gap-3 py-6' : 'gap-4 py-10',
      )}
    >
      <View className={cn('rounded-full', isCompact ? 'p-3' : 'p-6', TONE_CLASSES[tone].tint)}>
        <Icon as={icon} color={tone} size={isCompact ? 24 : 40} />
      </View>
      <View className="w-full max-w-xs gap-1">
        <Text variant={isCompact ? 'strong' : 'title'} role="heading" className="text-center">
          {title}
        </Text>
        <Text variant={isCompact ? 'secondary' : 'body'} className="text-center text-muted">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </View>
  );
}

/** Pass `onClear` while filters other than the search text are in use. */
export function NoResults({
  onClear,
  hasSearchField = true,
}: {
  onClear?: () => void;
  hasSearchField?: boolean;
}) {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noResults.title')}
      message={t(hasSearchField ? 'common.noResults.message' : 'common.noResults.filtersMessage')}
    >
      {onClear && <Button variant="outline" label={t('common.clearFilters')} onPress={onClear} />}
    </EmptyState>
  );
}
