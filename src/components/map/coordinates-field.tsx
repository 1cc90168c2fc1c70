import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { BoundFieldProps } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useServices } from '@/hooks/common/use-services';
import { useCurrentPosition } from '@/hooks/location/use-current-position';
import { type Coordinates, formatCoordinates, parseCoordinates } from '@/lib/coordinates';
import { t } from '@/translations';

import { CoordinatesPicker } from './coordinates-picker';

/** Coordinates as text, which a tap on the map or the phone's position can also fill in. */
export function CoordinatesField<Values extends FieldValues>(
  props: Pick<BoundFieldProps<Values, string>, 'control' | 'name'>,
) {
  const { isConfigured } = useServices().adapters.map;
  const { value, onChange } = useController(props).field;
  const setCoordinates = (coordinates: Coordinates) => onChange(formatCoordinates(coordinates));
  const { isLocating, requestPosition } = useCurrentPosition(setCoordinates);
  const sheet = useDisclosure();

  return (
    <View className="gap-2">
      <TextField
        label={t('incidents.form.coordinates')}
        hint={t('incidents.form.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        {...props}
      />
      <View className="flex-row flex-wrap gap-2">
        {isConfigured && (
          <Button
            variant="outline"
            className="grow px-3"
            icon={MapPin}
            label={t('map.picker.action')}
            onPress={sheet.open}
          />
        )}
        <Button
          variant="outline"
          className="grow px-3"
          icon={LocateFixed}
          label={t('location.current.action')}
          isBusy={isLocating}
          onPress={requestPosition}
        />
      </View>
      <Sheet
        isTall
        title={t('map.picker.title')}
        headerAction={<Button label={t('common.done')} onPress={sheet.props.onClose} />}
        {...sheet.props}
      >
        <CoordinatesPicker value={parseCoordinates(value)} onChange={setCoordinates} />
      </Sheet>
    </View>
  );
}
