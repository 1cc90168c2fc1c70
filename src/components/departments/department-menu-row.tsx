import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';

import { ListRow, type ListRowProps } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/lib/theme';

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
  ...props
}: DepartmentMenuRowProps) {
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.push(href)}
      {...props}
    />
  );
}
