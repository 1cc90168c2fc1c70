import { Image, type ImageContentFit } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useMediaFile } from '@/hooks/media/use-media-file';
import type { MediaSize } from '@/lib/media';

interface MediaImageProps {
  mediaKey: string;
  size: MediaSize;
  contentFit: ImageContentFit;
}

/** Fills its parent with a stored image. */
export function MediaImage({ mediaKey, size, contentFit }: MediaImageProps) {
  const { uri, hasFailed } = useMediaFile(mediaKey, size);
  return (
    <View className="flex-1 items-center justify-center bg-neutral-tint">
      {uri ? (
        <Image
          // The button around the image names it.
          accessibilityLabel=""
          source={{ uri }}
          contentFit={contentFit}
          // The file is the cache. A second copy would outlive the sign-out that deletes it.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon as={hasFailed ? ImageOff : ImageIcon} color="muted" size={24} />
      )}
    </View>
  );
}
