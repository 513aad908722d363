import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useColors, useMeasuredWidth } from '../../../design-system';
import { buildClotCurve } from '../../../domain/curve/buildClotCurve';
import { getCurveExtent, type CurveExtent } from '../../../domain/curve/curvePath';
import type { ChannelResult } from '../../../domain/entities/channel';
import type { ChannelLimits } from '../../../domain/entities/rangeSet';
import { CHANNEL_COLORS } from '../channelColors';
import { CurveTrace } from './CurveTrace';

interface Props {
  result: ChannelResult;
  limits: ChannelLimits;
  /** The axes shared with the other curves of the view. */
  extent?: CurveExtent;
  /** Fills its parent when absent. */
  width?: number;
  height?: number;
}

/** A small curve with no axes. Decorative: the text beside it says the same. */
export function CurveThumbnail({ result, limits, extent, width, height = 40 }: Props) {
  const colors = useColors();
  const [measuredWidth, handleLayout] = useMeasuredWidth(64);
  const curve = buildClotCurve(result, limits);
  const frame = { ...(extent ?? getCurveExtent([result])), width: width ?? measuredWidth, height };
  return (
    <View aria-hidden onLayout={width === undefined ? handleLayout : undefined} style={{ width, height }}>
      {curve && (
        <Svg width="100%" height={height}>
          <CurveTrace
            curve={curve}
            frame={frame}
            color={colors[CHANNEL_COLORS[result.channel]]}
            strokeWidth={1.5}
          />
        </Svg>
      )}
    </View>
  );
}
