import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/lib/theme';

/** Below this width, `trailing` moves under the subtitle so that the title does not wrap. */
const INLINE_TRAILING_MIN_WIDTH = 375;

interface DepartmentMenuRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  icon: LucideIcon;
  tone?: Tone;
  href: Href;
}

/** A row of the Department tab, which opens one kind of record. */
export function DepartmentMenuRow({
  icon,
  tone = 'primary',
  href,
  trailing,
  ...props
}: DepartmentMenuRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < INLINE_TRAILING_MIN_WIDTH;

  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.push(href)}
      trailing={!isNarrow && trailing}
      {...props}
    >
      {isNarrow && trailing ? <View className="items-start pt-1.5">{trailing}</View> : null}
    </ListRow>
  );
}
