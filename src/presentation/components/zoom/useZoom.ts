import { useEffect, useMemo } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../design-system';
import {
  IDENTITY_TRANSFORM,
  invertPoint,
  MIN_ZOOM_SCALE,
  scaleAbout,
  translateBy,
  type Point,
  type Size,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 10;

interface ZoomOptions {
  viewport: Size;
  /** The size of the content at 1×, centered in `viewport`. Defaults to `viewport`. */
  content?: Size;
  /** Prefix of the gestures' test ids: `<testID>-pinch`, `-pan`, `-double-tap` and `-tap`. */
  testID: string;
  /** Receives a single tap at any scale, in the viewport coordinates of the content at 1×. */
  onTap?: (point: Point) => void;
}

export interface Zoom {
  /** For a `GestureDetector` around the viewport. That view must not be transformed itself. */
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
  /** The scale after the last gesture, or the target of the last animation. Constant during a gesture. */
  settledScale: SharedValue<number>;
  /** Animates to `scale` about the center of the viewport. */
  zoomTo: (scale: number) => void;
}

/** Pinch about the fingers, clamped pan and double-tap reset. Runs on the UI thread and never renders. */
export function useZoom({ viewport, content = viewport, testID, onTap }: ZoomOptions): Zoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const settledScale = useSharedValue(MIN_ZOOM_SCALE);
  const bounds = useMemo(
    () => ({
      viewport: { width: viewport.width, height: viewport.height },
      content: { width: content.width, height: content.height },
    }),
    [viewport.width, viewport.height, content.width, content.height],
  );

  // An offset that was clamped to the previous size can be outside the new bounds.
  useEffect(() => {
    transform.set(translateBy(transform.get(), { x: 0, y: 0 }, bounds));
  }, [transform, bounds]);

  function zoomTo(scale: number) {
    'worklet';
    const center = { x: bounds.viewport.width / 2, y: bounds.viewport.height / 2 };
    const target = scaleAbout(transform.get(), scale, center, bounds);
    settledScale.set(target.scale);
    transform.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
  }

  /** A pan calls it too, because it stops an animation short of its target scale. */
  function settleScale() {
    'worklet';
    settledScale.set(transform.get().scale);
  }

  const pinch = usePinchGesture({
    testID: `${testID}-pinch`,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const current = transform.get();
      transform.set(scaleAbout(current, current.scale * scaleChange, { x: focalX, y: focalY }, bounds));
    },
    onDeactivate: settleScale,
  });
  const pan = usePanGesture({
    testID: `${testID}-pan`,
    // Follows the midpoint of the fingers on Android, as iOS does, so the content stays under a moving pinch.
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(translateBy(transform.get(), { x: changeX, y: changeY }, bounds));
    },
    onDeactivate: settleScale,
  });
  const doubleTap = useTapGesture({
    testID: `${testID}-double-tap`,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: () => {
      'worklet';
      zoomTo(MIN_ZOOM_SCALE);
    },
  });
  const tap = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      if (onTap) scheduleOnRN(onTap, invertPoint(transform.get(), { x, y }));
    },
  });

  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    useExclusiveGestures(doubleTap, tap),
  );
  return { gesture, transform, settledScale, zoomTo };
}
