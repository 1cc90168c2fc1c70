import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { BadgeRow } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { useScaledLineCount } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsLargeTextLayout, useIsNarrowLayout } from '@/hooks/common/use-layout';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** An icon or an avatar. It is omitted in the large text layout. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Short text at the end of the row. In the large text layout it moves under the title. */
  trailingText?: ReactNode;
  /** Badges or short text after the title. On a narrow screen they move under it. */
  status?: ReactNode;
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
  trailingText,
  status,
  hasChevron,
  isDestructive,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeTextLayout();
  const titleLineCount = useScaledLineCount(2);
  const subtitleLineCount = useScaledLineCount(3);
  const Container = onPress ? Pressable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      {...accessibilityProps}
    >
      {!isLargeText && leading}
      <View className="flex-1">
        <Text
          variant="strong"
          numberOfLines={titleLineCount}
          className={cn(isDestructive && 'text-danger')}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {trailingText && isLargeText ? (
          <View className="flex-row flex-wrap items-center gap-x-3">{trailingText}</View>
        ) : null}
        {children}
        {status && isNarrow ? <BadgeRow className="gap-x-2">{status}</BadgeRow> : null}
      </View>
      {status && !isNarrow ? <View className="items-end gap-1">{status}</View> : null}
      {trailingText && !isLargeText ? (
        <View className="items-end gap-0.5">{trailingText}</View>
      ) : null}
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
