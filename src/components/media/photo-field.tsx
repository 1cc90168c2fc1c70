import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Linking, View } from 'react-native';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Notice } from '@/components/common/notice';
import { Section } from '@/components/common/section';
import { type BoundFieldProps, Field } from '@/components/forms/field';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePhotoPicker } from '@/hooks/media/use-photo-picker';
import { MAX_PHOTO_COUNT } from '@/lib/media';
import { t } from '@/translations';

import { PhotoGrid } from './photo-grid';

type PhotoValue = string[] | string | null;

/** A card of photos. Its value is an array of up to 20 media keys, or a single key or null. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, PhotoValue>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const isMultiple = Array.isArray(value);
  const photoKeys = [(value as PhotoValue) ?? []].flat();
  const maxCount = isMultiple ? MAX_PHOTO_COUNT : 1;
  const [keyToRemove, setKeyToRemove] = useState<string>();
  const { pickerError, addPhotos, removePhoto } = usePhotoPicker({
    photoKeys,
    maxCount,
    onChange: (keys) => onChange(isMultiple ? keys : (keys[0] ?? null)),
  });

  return (
    <Section
      title={label}
      accessory={
        isMultiple && (
          <Text variant="caption">
            {t('media.position', { number: photoKeys.length, total: maxCount })}
          </Text>
        )
      }
    >
      {photoKeys.length > 0 && (
        <PhotoGrid
          photoKeys={photoKeys}
          singleLabel={isMultiple ? undefined : label}
          onRemove={setKeyToRemove}
        />
      )}
      {pickerError && (
        <Notice
          title={t(`media.pickerErrors.${pickerError}`, { maxCount })}
          onPress={pickerError === 'cameraDenied' ? () => Linking.openSettings() : undefined}
        />
      )}
      <Field hint={hint} error={fieldState.error?.message} focusRef={ref}>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            icon={Camera}
            className="grow"
            label={t('media.camera')}
            onPress={() => addPhotos('camera')}
          />
          <Button
            variant="outline"
            icon={Images}
            className="grow"
            label={t('media.library')}
            onPress={() => addPhotos('library')}
          />
        </View>
      </Field>
      <ConfirmSheet
        isDestructive
        isOpen={keyToRemove !== undefined}
        onClose={() => setKeyToRemove(undefined)}
        title={t('media.remove.title')}
        message={t('media.remove.message')}
        confirmLabel={t('common.remove')}
        onConfirm={() => keyToRemove && removePhoto(keyToRemove)}
      />
    </Section>
  );
}
