import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Landmark from 'lucide-react-native/icons/landmark';

import { ListRow } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import { useNerisSettings } from '@/hooks/neris/use-neris';
import { t } from '@/translations';

export function NerisSettingsRow() {
  const nerisId = useNerisSettings()?.nerisId;
  return (
    <ListRow
      hasChevron
      title={t('neris.title')}
      subtitle={nerisId ? t('neris.settings.on', { nerisId }) : t('neris.settings.off')}
      leading={<IconTile icon={Landmark} />}
      onPress={() => router.navigate('/neris')}
    />
  );
}

/** Opens the settings instead while NERIS is disabled. */
export function NerisExportRow() {
  const settings = useNerisSettings();
  return (
    <ListRow
      hasChevron
      title={t('neris.export.title')}
      subtitle={t(settings ? 'neris.export.description' : 'neris.export.needsSettings')}
      leading={<IconTile icon={FileArchive} />}
      onPress={() => router.navigate(settings ? '/neris/export' : '/neris')}
    />
  );
}
