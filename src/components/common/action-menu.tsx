import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';

import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { t } from '@/translations';

import { ListRow } from './list-row';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
}

/** A header's overflow button and its sheet. It renders nothing when every action is hidden. */
export function ActionMenu({ title, actions }: { title: string; actions: MenuAction[] }) {
  const sheet = useDisclosure();
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);
  if (visibleActions.length === 0) return null;

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common.moreActions')} onPress={sheet.open} />
      <Sheet title={title} {...sheet.props}>
        {visibleActions.map(({ label, icon, onPress, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            isDestructive={isDestructive}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
            onPress={() => {
              sheet.props.onClose();
              onPress();
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
