import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G } from 'react-native-svg';
import type { Zoom } from './useZoom';

const AnimatedGroup = Animated.createAnimatedComponent(G);

interface Props {
  transform: Zoom['transform'];
  children: ReactNode;
  testID?: string;
}

/** Zooms SVG content inside its `Svg`. Android draws an `Svg` to a bitmap, so a scaled view would blur. */
export function ZoomGroup({ transform, children, testID }: Props) {
  const animatedProps = useAnimatedProps(() => {
    const { scale, x, y } = transform.get();
    // The UI thread writes straight to the native group, which reads `matrix`. When Reanimated later hands the
    // settled props to React, `G` ignores `matrix` and computes it from `translate` and `scale`.
    return { matrix: [scale, 0, 0, scale, x, y], translate: [x, y], scale };
  });
  return (
    <AnimatedGroup animatedProps={animatedProps} testID={testID}>
      {children}
    </AnimatedGroup>
  );
}
