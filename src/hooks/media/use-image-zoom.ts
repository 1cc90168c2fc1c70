import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '@/lib/geometry';
import { clampTranslation, IDENTITY_TRANSFORM, scaleAroundPoint } from '@/lib/image-zoom';

const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE = 60;

/** The gestures of a full-screen image. A drag pans it when zoomed, and is a swipe otherwise. */
export function useImageZoom(onSwipe: (offset: number) => void) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const viewportSize = useSharedValue<Size>({ width: 1, height: 1 });
  const imageSize = useSharedValue<Size>({ width: 1, height: 1 });
  const isSwipe = useSharedValue(false);

  /** `focalPoint` is measured from the viewport's corner. The default is its center. */
  function computeZoom(factor: number, focalPoint?: Point) {
    'worklet';
    const { width, height } = viewportSize.get();
    const origin = focalPoint
      ? { x: focalPoint.x - width / 2, y: focalPoint.y - height / 2 }
      : { x: 0, y: 0 };
    const scaled = scaleAroundPoint(transform.get(), factor, origin);
    return clampTranslation(scaled, imageSize.get(), viewportSize.get());
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwipe.set(false);
    transform.set(computeZoom(scaleChange, { x: focalX, y: focalY }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isSwipe.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      transform.set(clampTranslation(moved, imageSize.get(), viewportSize.get()));
    })
    .onEnd(({ translationX }) => {
      if (isSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(isZoomed ? IDENTITY_TRANSFORM : computeZoom(DOUBLE_TAP_SCALE, { x, y })),
      );
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    setViewportSize: ({ width, height }: Size) => viewportSize.set({ width, height }),
    setImageSize: ({ width, height }: Size) => imageSize.set({ width, height }),
    multiplyScale: (factor: number) => transform.set(withTiming(computeZoom(factor))),
  };
}
