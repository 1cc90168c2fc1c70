import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';

import { ListRow, type ListRowProps } from '@/components/common/list-row';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/lib/theme';

interface CountBadge {
  count: number;
  label: string;
  tone: Tone;
}

interface DepartmentMenuRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  icon: LucideIcon;
  tone?: Tone;
  href: Href;
  /** A badge whose `count` is 0 is omitted. */
  badges?: CountBadge[];
}

/** A row of the Department tab, which opens one kind of record. */
export function DepartmentMenuRow({
  icon,
  tone = 'primary',
  href,
  badges = [],
  ...props
}: DepartmentMenuRowProps) {
  const badgeElements = badges
    .filter(({ count }) => count > 0)
    .map((badge) => <Badge key={badge.label} label={badge.label} tone={badge.tone} />);

  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.navigate(href)}
      status={badgeElements.length > 0 && badgeElements}
      {...props}
    />
  );
}
