import { type Href, router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { ListRow } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { t } from '@/translations';

export function AddMemberSheet(props: SheetControlProps) {
  function openForm(href: Href) {
    props.onClose();
    router.navigate(href);
  }

  return (
    <Sheet title={t('members.add.action')} {...props}>
      <ListRow
        hasChevron
        title={t('members.invite.action')}
        subtitle={t('members.add.inviteHint')}
        leading={<IconTile icon={MailPlus} tone="primary" />}
        onPress={() => openForm('/invites/new')}
      />
      <ListRow
        hasChevron
        title={t('members.add.withoutAccount')}
        subtitle={t('members.add.withoutAccountHint')}
        leading={<IconTile icon={UserPlus} />}
        onPress={() => openForm('/members/new')}
      />
      <ListRow
        hasChevron
        title={t('imports.new')}
        subtitle={t('members.add.importHint')}
        leading={<IconTile icon={FileUp} />}
        onPress={() => openForm('/imports/new?entityType=member')}
      />
    </Sheet>
  );
}
