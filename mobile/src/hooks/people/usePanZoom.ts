import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { Point } from '../../utils/treeLayout/geometry';

interface Size {
  width: number;
  height: number;
}

interface PanZoom {
  gesture: ComposedGesture;
  /** For the content, whose transform origin is its top left corner. */
  contentStyle: AnimatedStyle<ViewStyle>;
  /** Undefined until the first layout. */
  viewport: Size | undefined;
  measureViewport(event: LayoutChangeEvent): void;
  /** True within `PRESS_SUPPRESSION_MS` of a drag, whose release can also fire a press on the content. */
  hasJustDragged(): boolean;
  zoomBy(factor: number): void;
  centerOn(point: Point, isAnimated: boolean): void;
}

const PRESS_SUPPRESSION_MS = 250;
const MIN_SCALE = 0.25;
const MAX_SCALE = 2;
/** The minimum extent of the content, in points, that stays inside the viewport after a drag. */
const VISIBLE_MARGIN = 120;

/**
 * Returns the offset that centres `position`, clamped so that no content is clipped while the viewport has empty space.
 */
function computeCenteringOffset(position: number, viewportLength: number, contentLength: number): number {
  const freeLength = viewportLength - contentLength;
  return clamp(viewportLength / 2 - position, Math.min(0, freeLength), Math.max(0, freeLength));
}

function recordTime(time: SharedValue<number>): void {
  'worklet';
  time.set(Date.now());
}

export function usePanZoom(content: Size): PanZoom {
  const [viewport, setViewport] = useState<Size>();
  const { width = 0, height = 0 } = viewport ?? {};
  const { width: contentWidth, height: contentHeight } = content;
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const scale = useSharedValue(1);
  const lastDragTime = useSharedValue(0);

  function getRange(viewportLength: number, contentLength: number): [number, number] {
    'worklet';
    const scaledLength = contentLength * scale.get();
    const margin = Math.min(VISIBLE_MARGIN, scaledLength);
    return [margin - scaledLength, viewportLength - margin];
  }

  function computeZoom(factor: number, origin: Point): Point & { scale: number } {
    'worklet';
    const newScale = clamp(scale.get() * factor, MIN_SCALE, MAX_SCALE);
    const ratio = newScale / scale.get();
    return { scale: newScale, x: origin.x - (origin.x - x.get()) * ratio, y: origin.y - (origin.y - y.get()) * ratio };
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      recordTime(lastDragTime);
      x.set(clamp(x.get() + changeX, ...getRange(width, contentWidth)));
      y.set(clamp(y.get() + changeY, ...getRange(height, contentHeight)));
    })
    .onEnd(({ velocityX, velocityY }) => {
      recordTime(lastDragTime);
      x.set(withDecay({ velocity: velocityX, clamp: getRange(width, contentWidth) }));
      y.set(withDecay({ velocity: velocityY, clamp: getRange(height, contentHeight) }));
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const zoom = computeZoom(scaleChange, { x: focalX, y: focalY });
    x.set(zoom.x);
    y.set(zoom.y);
    scale.set(zoom.scale);
  });

  function moveTo(target: Point & { scale: number }, isAnimated: boolean): void {
    const animateValue = (value: number): number => (isAnimated ? withTiming(value) : value);
    x.set(animateValue(target.x));
    y.set(animateValue(target.y));
    scale.set(animateValue(target.scale));
  }

  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    contentStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    viewport,
    // A screen below another one in the stack can report a `layout.width` of 0.
    measureViewport: ({ nativeEvent: { layout } }) => layout.width > 0 && setViewport(layout),
    hasJustDragged: () => Date.now() - lastDragTime.get() < PRESS_SUPPRESSION_MS,
    zoomBy: (factor) => moveTo(computeZoom(factor, { x: width / 2, y: height / 2 }), true),
    centerOn(point, isAnimated) {
      const offsets = {
        x: computeCenteringOffset(point.x, width, contentWidth),
        y: computeCenteringOffset(point.y, height, contentHeight),
      };
      moveTo({ ...offsets, scale: 1 }, isAnimated);
    },
  };
}
