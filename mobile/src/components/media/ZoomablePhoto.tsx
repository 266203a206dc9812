import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MediaItem } from '../../api/upload';
import { MediaImage } from './MediaImage';
import type { PageSize } from './Pager';

const MAX_SCALE = 5;
const TAP_ZOOM_FACTOR = 2.5;

interface ZoomablePhotoProps {
  media: MediaItem;
  label: string;
  size: PageSize;
  onZoomChange(isZoomed: boolean): void;
}

/** Zooms `media` on pinch or double tap, and pans it while zoomed. */
export function ZoomablePhoto({ media, label, size, onZoomChange }: ZoomablePhotoProps): ReactNode {
  const { width, height } = size;
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function reportZoom(value: boolean): void {
    setIsZoomed(value);
    onZoomChange(value);
  }

  /** Clamps `scale`, `x` and `y` so that the scaled frame covers the page. */
  function limitTransform(scale: number, x: number, y: number): { scale: number; x: number; y: number } {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Scales with (`focalX`, `focalY`) as the fixed point. */
  function scaleAround(scale: number, focalX: number, focalY: number): { scale: number; x: number; y: number } {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const x = (focalX - width / 2) * (1 - ratio) + current.x * ratio;
    const y = (focalY - height / 2) * (1 - ratio) + current.y * ratio;
    return limitTransform(scale, x, y);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleAround(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(reportZoom, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(limitTransform(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : TAP_ZOOM_FACTOR;
      transform.set(withTiming(scaleAround(scale, x, y)));
      scheduleOnRN(reportZoom, scale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[size, { overflow: 'hidden' }]}>
        <Animated.View style={animatedStyle}>
          <MediaImage media={media} size="display" contentFit="contain" label={label} style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
