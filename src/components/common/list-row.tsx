import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const Container = onPress ? Pressable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      {...accessibilityProps}
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2} className={cn(isDestructive && 'text-danger')}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon as={ChevronRight} color="muted" />}
    </Container>
  );
}

/** Puts a divider between rows. */
export function DividedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** A card of a few rows. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
