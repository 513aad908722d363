import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DEFAULT_RANGE_SETS } from '../../src/config/defaultRangeSets';
import { createLocalizer } from '../../src/presentation/i18n/createLocalizer';
import { Flowchart } from '../../src/presentation/screens/algorithm/chart/Flowchart';
import { describeSteps } from '../../src/presentation/screens/algorithm/describeSteps';
import {
  CHART_VIEWPORT,
  doubleTapChart,
  getChartTransform,
  layOutChart,
  panChart,
  pinchChart,
  startGesture,
  tapNode,
  waitForAnimation,
} from '../support/algorithmDriver';
import { launchApp, openTab, pressButton } from '../support/appDriver';

const WHOLE_CHART = { scale: 1, x: 0, y: 0 };

describe('on the Algorithm tab', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Algorithm');
    await layOutChart();
  });

  test('acceptance check 12: zoom stays within 1–4×, and the view resets on double tap', async () => {
    await pinchChart(0.3);
    expect(getChartTransform()).toEqual(WHOLE_CHART);

    await pinchChart(10, { x: 100, y: 200 });
    expect(getChartTransform()).toEqual({ scale: 4, x: -300, y: -600 });

    await panChart(-50, 80);
    expect(getChartTransform()).toEqual({ scale: 4, x: -350, y: -520 });

    await doubleTapChart();
    expect(getChartTransform()).toEqual(WHOLE_CHART);
  });

  test('a pan stops at the edges of the chart', async () => {
    await pinchChart(2);

    await panChart(5000, -5000);

    expect(getChartTransform()).toEqual({ scale: 2, x: 0, y: -CHART_VIEWPORT.height });
  });

  test('the buttons zoom to the next whole step', async () => {
    await pinchChart(2.5);

    await pressButton('Zoom in');
    await waitForAnimation();

    expect(getChartTransform().scale).toBe(3);
  });

  test('the scale between the buttons resets the view', async () => {
    await pinchChart(2.5);

    await pressButton('Reset zoom, now 2.5×');
    await waitForAnimation();

    expect(getChartTransform()).toEqual(WHOLE_CHART);
  });

  test.each([
    [1, 'Zoom out'],
    [4, 'Zoom in'],
  ])('at %d× the button "%s" is disabled', async (scale, name) => {
    await pinchChart(scale);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test.each([1, 2.5, 4])('a tap at %d× opens the sheet of the node under the finger', async (scale) => {
    await pinchChart(scale, { x: 100, y: 400 });
    await panChart(20, -30);

    await tapNode('node-FACTOR_DEFICIT');

    expect(screen.getByRole('heading', { name: 'Factor deficiency' })).toBeOnTheScreen();
  });
});

test('React does not render while the fingers move', async () => {
  const handleRender = jest.fn();
  const steps = describeSteps({ rangeSet: DEFAULT_RANGE_SETS.adult }, createLocalizer('en', []));
  await render(
    <GestureHandlerRootView>
      <Profiler id="chart" onRender={handleRender}>
        <Flowchart steps={steps} onSelectStep={jest.fn()} hasAccessibleSteps />
      </Profiler>
    </GestureHandlerRootView>,
  );
  await layOutChart();
  await waitForAnimation();
  handleRender.mockClear();

  const focalPoint = { focalX: 100, focalY: 100 };
  await startGesture(
    'pinch',
    { scale: 1, ...focalPoint },
    [1.5, 3].map((scale) => ({ scale, ...focalPoint })),
  );
  await startGesture('pan', { translationX: 0, translationY: 0 }, [{ translationX: -40, translationY: -60 }]);

  expect(getChartTransform()).toEqual({ scale: 3, x: -240, y: -260 });
  expect(handleRender).not.toHaveBeenCalled();
});
