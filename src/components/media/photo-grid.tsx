import { cn } from '@gluestack-ui/utils/nativewind-utils';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { useIsWideLayout } from '@/hooks/common/use-layout';
import { t } from '@/translations';

import { MediaImage } from './media-image';
import { PhotoViewer } from './photo-viewer';
import { UploadFailureNotices, UploadStatus } from './upload-status';

interface PhotoGridProps {
  photoKeys: readonly string[];
  /** Names a single image, such as a floor plan, and shows it uncropped at full width. */
  singleLabel?: string;
  onRemove?: (key: string) => void;
}

/** Thumbnails with their upload state. Each opens the full-screen viewer. */
export function PhotoGrid({ photoKeys, singleLabel, onRemove }: PhotoGridProps) {
  const [openIndex, setOpenIndex] = useState<number>();
  const columnClass = useIsWideLayout() ? 'w-1/5' : 'w-1/3';
  const getLabel = (index: number) => singleLabel ?? t('media.photoNumber', { number: index + 1 });

  return (
    <View className="gap-3">
      <View className="-m-1 flex-row flex-wrap">
        {photoKeys.map((key, index) => (
          <View key={key} className={cn('p-1', singleLabel ? 'w-full' : columnClass)}>
            <Pressable
              aria-label={t('media.view', { label: getLabel(index) })}
              onPress={() => setOpenIndex(index)}
              className={cn('overflow-hidden rounded-lg', singleLabel ? 'h-56' : 'aspect-square')}
            >
              <MediaImage
                mediaKey={key}
                size={singleLabel ? 'full' : 'thumbnail'}
                contentFit={singleLabel ? 'contain' : 'cover'}
              />
            </Pressable>
            <UploadStatus mediaKey={key} />
            {onRemove && (
              <Pressable
                aria-label={t('forms.removeValue', { label: getLabel(index) })}
                onPress={() => onRemove(key)}
                className="absolute right-0 top-0 h-12 w-12 items-end p-2"
              >
                <View className="rounded-full bg-scrim p-1">
                  <Icon as={X} color="on-fill" size={16} />
                </View>
              </Pressable>
            )}
          </View>
        ))}
      </View>
      <UploadFailureNotices photoKeys={photoKeys} />
      {openIndex !== undefined && (
        <PhotoViewer
          photoKeys={photoKeys}
          initialIndex={openIndex}
          title={singleLabel}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}
