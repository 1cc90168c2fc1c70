import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListQueryState } from '@/components/common/paged-list';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

/** The content of one tab. The tabs share one list, so switching keeps the scroll offset. */
export interface ApparatusTab<Item> {
  query: ListQueryState<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** Shown above a list that has items. */
  header?: ReactNode;
}

interface ApparatusTabHeadingProps {
  title: string;
  addAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function ApparatusTabHeading({ title, addAction }: ApparatusTabHeadingProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <Text variant="label" role="heading" className="shrink grow">
        {title}
      </Text>
      {addAction && <Button variant="link" icon={Plus} className="-my-3 -mr-2" {...addAction} />}
    </View>
  );
}
