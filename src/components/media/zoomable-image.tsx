import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { useImageZoom } from '@/hooks/media/use-image-zoom';
import { t } from '@/translations';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomableImageProps {
  uri: string;
  /** Receives 1 for a swipe to the next image, and -1 for one to the previous. */
  onSwipe: (offset: number) => void;
}

/** Zooms by pinch and double tap, and by buttons for gloved hands. */
export function ZoomableImage({ uri, onSwipe }: ZoomableImageProps) {
  const { gesture, animatedStyle, setViewportSize, setImageSize, multiplyScale } =
    useImageZoom(onSwipe);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, animatedStyle]}
          >
            <Image
              accessibilityLabel=""
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              // The default decodes at the size of the view, which blurs when zoomed.
              allowDownscaling={false}
              onLoad={({ source }) => setImageSize(source)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="flex-row justify-center gap-6 p-1">
        <IconButton
          icon={ZoomOut}
          color="on-fill"
          label={t('media.viewer.zoomOut')}
          onPress={() => multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          color="on-fill"
          label={t('media.viewer.zoomIn')}
          onPress={() => multiplyScale(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}
