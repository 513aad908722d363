import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './appDriver';

export const CHART_VIEWPORT = { width: 390, height: 610 };
const SETTLE_DURATION_MS = 300;
// The drawing is hidden from screen readers.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** The chart is drawn once its viewport has a size. */
export async function layOutChart() {
  await fireEvent(screen.getByTestId('chart-viewport'), 'layout', {
    nativeEvent: { layout: CHART_VIEWPORT },
  });
}

/** The lines of an SVG node as one string. `testID` is `node-<step id>` or `action-<step id>`. */
export function getNodeText(testID) {
  const spans = screen
    .getByTestId(testID, INCLUDE_HIDDEN)
    .queryAll((element) => element.type === 'RNSVGTSpan');
  return spans
    .map(({ props }) => props.content)
    .join(' ')
    .replace(/\s/g, ' ');
}

/** The transform that Reanimated last wrote to the chart's native group. */
export function getChartTransform() {
  // Under Jest, Reanimated reports its writes in the prop `jestAnimatedProps`, which `G` does not pass to its host.
  let fiber = screen.getByTestId('chart-content', INCLUDE_HIDDEN).unstable_fiber;
  while (!fiber.memoizedProps.jestAnimatedProps) fiber = fiber.return;
  const [scale, , , , x, y] = fiber.memoizedProps.jestAnimatedProps.value.matrix;
  return { scale, x, y };
}

export function waitForAnimation() {
  return advanceTime(SETTLE_DURATION_MS);
}

/** Leaves the fingers down, and returns the gesture's controller. */
export async function startGesture(name, startEvent, updateEvents = []) {
  const gesture = createGestureController(`chart-${name}`);
  await act(() => {
    gesture.begin(startEvent);
    gesture.activate(startEvent);
    [startEvent, ...updateEvents].forEach((event) => gesture.update(event));
  });
  await waitForAnimation();
  return gesture;
}

async function performGesture(name, startEvent, updateEvents) {
  const gesture = await startGesture(name, startEvent, updateEvents);
  await act(() => gesture.end());
  await waitForAnimation();
}

export function pinchChart(scale, { x: focalX, y: focalY } = { x: 100, y: 200 }) {
  return performGesture('pinch', { scale: 1, focalX, focalY }, [{ scale, focalX, focalY }]);
}

export function panChart(translationX, translationY) {
  return performGesture('pan', { translationX: 0, translationY: 0 }, [{ translationX, translationY }]);
}

export function doubleTapChart() {
  return performGesture('double-tap', { x: 100, y: 100 });
}

/** Taps the middle of a node, wherever the chart's transforms now draw it. */
export function tapNode(testID) {
  const node = screen.getByTestId(testID, INCLUDE_HIDDEN);
  const { width, height } = node.queryAll((element) => element.type === 'RNSVGRect')[0].props;
  const [, , , , nodeX, nodeY] = node.props.matrix;
  const [fitScale, , , , originX, originY] = node.parent.props.matrix;
  const { scale, x, y } = getChartTransform();
  return performGesture('tap', {
    x: (originX + (nodeX + width / 2) * fitScale) * scale + x,
    y: (originY + (nodeY + height / 2) * fitScale) * scale + y,
  });
}
