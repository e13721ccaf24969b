import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const MAX_ZOOM = 3;

function clampOffset(offset: number, size: number, zoom: number): number {
  'worklet';
  const maxOffset = (size * (zoom - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/**
 * Pinch, drag and double tap for content that measures `width` × `height` at zoom 1. The content is
 * laid out at `MAX_ZOOM` and scaled down, so that a rasterized figure stays sharp.
 */
export function useZoomGesture(width: number, height: number) {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
    },
  });
  const dragGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, zoom.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, zoom.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      zoom.set(withTiming(zoom.get() > 1 ? 1 : 2));
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, zoom.get()) },
      { translateY: clampOffset(offsetY.get(), height, zoom.get()) },
      { scale: zoom.get() / MAX_ZOOM },
    ],
  }));

  return {
    gesture: useSimultaneousGestures(pinchGesture, dragGesture, doubleTapGesture),
    zoomStyle,
    changeZoom: (step: number) => zoom.set(withTiming(clamp(zoom.get() + step, 1, MAX_ZOOM))),
  };
}
