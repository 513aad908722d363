import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { createThemedStyles } from '../../../../design-system';
import type { StepId } from '../../../../domain/algorithm/algorithmStep';
import { useZoom } from '../../../components/zoom/useZoom';
import { ZoomControls } from '../../../components/zoom/ZoomControls';
import { ZoomGroup } from '../../../components/zoom/ZoomGroup';
import { MIN_ZOOM_SCALE, type Point, type Size } from '../../../components/zoom/zoomTransform';
import type { StepContent } from '../describeSteps';
import { AccessibleSteps } from './AccessibleSteps';
import { ChartDrawing } from './ChartDrawing';
import { CHART_MARGIN, findRowAt, layoutChart } from './layoutChart';

const CLIP_LINE_OPACITY = 0.3;

interface Props {
  steps: StepContent[];
  onSelectStep: (id: StepId) => void;
  /** False when the page already shows the steps as a list. */
  hasAccessibleSteps: boolean;
}

function ZoomableChart({ steps, onSelectStep, hasAccessibleSteps, viewport }: Props & { viewport: Size }) {
  const styles = useStyles();
  const layout = useMemo(() => layoutChart(steps, viewport), [steps, viewport]);

  function selectStepAt(point: Point) {
    const row = findRowAt(layout, point);
    if (row) onSelectStep(row.step.id);
  }

  const zoom = useZoom({ viewport, testID: 'chart', onTap: selectStepAt });
  const { transform } = zoom;
  const clipLineStyle = useAnimatedStyle(() => ({
    opacity: Math.min(transform.get().scale - MIN_ZOOM_SCALE, CLIP_LINE_OPACITY),
  }));

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View aria-hidden collapsable={false} style={styles.canvas}>
          <Svg width={viewport.width} height={viewport.height} pointerEvents="none">
            <ZoomGroup transform={transform} testID="chart-content">
              <ChartDrawing layout={layout} />
            </ZoomGroup>
          </Svg>
        </View>
      </GestureDetector>
      <Animated.View style={[styles.clipLines, clipLineStyle]} />
      {hasAccessibleSteps && <AccessibleSteps layout={layout} onSelectStep={onSelectStep} />}
      <ZoomControls zoom={zoom} style={styles.controls} />
    </>
  );
}

/** Fills its parent, and shows the whole chart at 1×. */
export function Flowchart(props: Props) {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a size of 0.
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="chart-viewport" onLayout={handleLayout} style={styles.viewport}>
      {viewport && <ZoomableChart {...props} viewport={viewport} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1 },
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden' },
  clipLines: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.secondary,
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', right: CHART_MARGIN.x, bottom: CHART_MARGIN.y },
}));
