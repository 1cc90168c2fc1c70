import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActivityIndicator, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/common/use-theme';
import { useMediaFile } from '@/hooks/media/use-media-file';
import { t } from '@/translations';

import { ZoomableImage } from './zoomable-image';

interface PhotoViewerProps {
  photoKeys: readonly string[];
  initialIndex?: number;
  /** Replaces the position, such as "2 of 5", in the header. */
  title?: string;
  onClose: () => void;
}

/** Covers the screen while it is mounted. */
export function PhotoViewer({ photoKeys, initialIndex = 0, title, onClose }: PhotoViewerProps) {
  const { colors } = useTheme();
  const [index, setIndex] = useState(initialIndex);
  const total = photoKeys.length;
  const mediaKey = photoKeys[index];
  const heading = title ?? t('media.position', { number: index + 1, total });
  const moveIndex = (offset: number) => setIndex((index + offset + total) % total);

  return (
    <Modal
      aria-label={heading}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, which the app's gesture root does not cover. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
        {/* The insets of the screen omit the top one while an incident alert is shown. */}
        <SafeAreaProvider>
          <SafeAreaView style={{ flex: 1 }}>
            <View className="flex-row items-center gap-1 p-1">
              <IconButton
                icon={X}
                color="on-fill"
                label={t('media.viewer.close')}
                onPress={onClose}
              />
              <Text
                variant="heading"
                role="heading"
                numberOfLines={1}
                className="flex-1"
                style={{ color: colors['on-fill'] }}
              >
                {heading}
              </Text>
              {total > 1 && (
                <>
                  <IconButton
                    icon={ChevronLeft}
                    color="on-fill"
                    label={t('media.viewer.previous')}
                    onPress={() => moveIndex(-1)}
                  />
                  <IconButton
                    icon={ChevronRight}
                    color="on-fill"
                    label={t('media.viewer.next')}
                    onPress={() => moveIndex(1)}
                  />
                </>
              )}
            </View>
            {mediaKey ? <FullImage key={mediaKey} mediaKey={mediaKey} onSwipe={moveIndex} /> : null}
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function FullImage({ mediaKey, onSwipe }: { mediaKey: string; onSwipe: (offset: number) => void }) {
  const color = useTheme().colors['on-fill'];
  const { uri, hasFailed, retryLoading } = useMediaFile(mediaKey, 'full');
  if (uri) return <ZoomableImage uri={uri} onSwipe={onSwipe} />;

  return (
    <View className="flex-1 items-center justify-center gap-3 px-8">
      {hasFailed ? (
        <>
          <Icon as={ImageOff} color="on-fill" size={40} />
          <Text className="text-center" style={{ color }}>
            {t('media.viewer.notLoaded')}
          </Text>
          <Button variant="link" color="on-fill" label={t('common.retry')} onPress={retryLoading} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={color} />
      )}
    </View>
  );
}
