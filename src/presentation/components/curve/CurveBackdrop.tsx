import { memo } from 'react';
import { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY, useColors } from '../../../design-system';
import { buildReferenceBand } from '../../../domain/curve/buildReferenceBand';
import { buildBandPath, getCurveX, type CurveFrame } from '../../../domain/curve/curvePath';
import type { ChannelLimits } from '../../../domain/entities/rangeSet';

export const TIME_AXIS_HEIGHT = 18;
/** A chart narrower than this has fewer ticks and no CT label. */
export const NARROW_CHART_WIDTH = 200;

const TICK_MINUTES = [0, 1, 2, 5, 10, 20, 30, 60, 120, 240];
const MIN_TICK_SPACING = 13;
const MIN_TICK_SPACING_NARROW = 20;

function listTicks(frame: CurveFrame): { minutes: number; x: number }[] {
  const minSpacing = frame.width < NARROW_CHART_WIDTH ? MIN_TICK_SPACING_NARROW : MIN_TICK_SPACING;
  const ticks: { minutes: number; x: number }[] = [];
  for (const minutes of TICK_MINUTES.filter((candidate) => candidate * 60 < frame.maxTimeSeconds)) {
    const x = getCurveX(frame, minutes * 60);
    if (x - (ticks.at(-1)?.x ?? -Infinity) >= minSpacing) ticks.push({ minutes, x });
  }
  return ticks;
}

/** The time axis and the reference band, inside an `<Svg>`. Takes the frame as flat props so that `memo` holds. */
export const CurveBackdrop = memo(function CurveBackdrop({
  limits,
  ...frame
}: CurveFrame & { limits: ChannelLimits }) {
  const colors = useColors();
  const ticks = listTicks(frame);
  return (
    <G>
      <Path d={buildBandPath(buildReferenceBand(limits), frame)} fill={colors.band} />
      {ticks.map(({ minutes, x }, index) => {
        const isLast = index === ticks.length - 1;
        const label = isLast ? `${minutes} min` : String(minutes);
        return (
          <G key={minutes}>
            <Line x1={x} x2={x} y1={0} y2={frame.height} stroke={colors.border} />
            <SvgText
              x={x}
              y={frame.height + TIME_AXIS_HEIGHT - 4}
              textAnchor={index === 0 ? 'start' : 'middle'}
              fontFamily={FONT_FAMILY.regular}
              fontSize={frame.width < NARROW_CHART_WIDTH ? 10 : 11}
              fill={colors.secondary}
            >
              {label}
            </SvgText>
          </G>
        );
      })}
    </G>
  );
});
