import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { SwitchRow } from '@/components/common/switch-row';
import { IconTile } from '@/components/ui/icon-tile';
import { usePreference } from '@/hooks/common/use-services';
import { t } from '@/translations';

export function LocationPreferenceRow() {
  const [isEnabled, setIsEnabled] = usePreference('isLocationSharingEnabled');
  return (
    <SwitchRow
      title={t('location.preference.title')}
      subtitle={t('location.preference.hint')}
      leading={<IconTile icon={LocateFixed} />}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
