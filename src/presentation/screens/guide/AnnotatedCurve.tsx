import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { ANNOTATED_EXAMPLE } from '../../../config/guideExamples';
import { FONT_FAMILY, useColors, useMeasuredWidth } from '../../../design-system';
import { buildClotCurve } from '../../../domain/curve/buildClotCurve';
import { getCurveExtent, getCurveX, getCurveY } from '../../../domain/curve/curvePath';
import type { Param } from '../../../domain/entities/channel';
import type { ChannelLimits } from '../../../domain/entities/rangeSet';
import { CFT_AMPLITUDE_MM } from '../../../domain/interpretation/ruleConstants';
import { CHANNEL_COLORS } from '../../components/channelColors';
import { CurveBackdrop, TIME_AXIS_HEIGHT } from '../../components/curve/CurveBackdrop';
import { CurveTrace } from '../../components/curve/CurveTrace';
import { formatParamName } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';

const PLOT_HEIGHT = 200;
const CAP_LENGTH = 4;
const LABEL_GAP = 9;
/** How far the CT and CFT dimension lines are from the axis, clear of the trace. */
const TIME_LINE_OFFSET = { ct: -12, cft: 44 };

type Point = [x: number, y: number];

interface DimensionProps {
  param: Param;
  from: Point;
  to: Point;
  labelPosition: Point;
}

/** A horizontal or vertical line with end caps that measures `param`, as on a technical drawing. */
function DimensionLine({ param, from, to, labelPosition: [labelX, labelY] }: DimensionProps) {
  const colors = useColors();
  const isVertical = from[0] === to[0];
  const formatCap = ([x, y]: Point) =>
    isVertical ? `M${x - CAP_LENGTH} ${y}h${2 * CAP_LENGTH}` : `M${x} ${y - CAP_LENGTH}v${2 * CAP_LENGTH}`;
  return (
    <G>
      <Path
        d={`M${from.join(' ')}L${to.join(' ')}${formatCap(from)}${formatCap(to)}`}
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <SvgText
        x={labelX}
        y={labelY}
        textAnchor="middle"
        fontFamily={FONT_FAMILY.bold}
        fontSize={13}
        fill={colors.text}
      >
        {formatParamName(param)}
      </SvgText>
    </G>
  );
}

/** An example curve with each of the six parameters marked where it is measured. */
export function AnnotatedCurve({ limits }: { limits: ChannelLimits }) {
  const { t } = useLocalizer();
  const colors = useColors();
  const [width, handleLayout] = useMeasuredWidth(320);
  const curve = buildClotCurve(ANNOTATED_EXAMPLE, limits);
  if (!curve) return null;

  const { channel, ct, cft, a5, a10, mcf, ml } = ANNOTATED_EXAMPLE;
  const color = colors[CHANNEL_COLORS[channel]];
  const frame = { ...getCurveExtent([ANNOTATED_EXAMPLE]), width, height: PLOT_HEIGHT };
  const axisY = getCurveY(frame, 0);
  const ctX = getCurveX(frame, ct);
  const ctY = axisY + TIME_LINE_OFFSET.ct;
  const cftX = getCurveX(frame, ct + cft);
  const cftY = axisY + TIME_LINE_OFFSET.cft;
  const cftEndY = getCurveY(frame, -CFT_AMPLITUDE_MM);
  const peakX = getCurveX(frame, curve.peakTimeSeconds);
  const peakY = getCurveY(frame, mcf);
  const lysisX = width - CAP_LENGTH - 1;
  const guideLineStyle = { stroke: colors.secondary, strokeDasharray: [3, 3] };
  const amplitudes = [
    { param: 'a5', x: getCurveX(frame, ct + 5 * 60), y: getCurveY(frame, a5), labelOffset: -8 },
    { param: 'a10', x: getCurveX(frame, ct + 10 * 60), y: getCurveY(frame, a10), labelOffset: -5 },
    { param: 'mcf', x: peakX, y: peakY, labelOffset: 0 },
  ] as const;

  return (
    <View accessible role="img" aria-label={t('guide.tests.anatomySummary')} onLayout={handleLayout}>
      <Svg width="100%" height={PLOT_HEIGHT + TIME_AXIS_HEIGHT}>
        <CurveBackdrop {...frame} limits={limits} />
        <CurveTrace curve={curve} frame={frame} color={color} strokeWidth={2} />
        <Line x1={ctX} x2={width} y1={axisY} y2={axisY} {...guideLineStyle} />
        <Line x1={ctX} x2={ctX} y1={ctY} y2={cftY} {...guideLineStyle} />
        <Line x1={cftX} x2={cftX} y1={cftEndY} y2={cftY} {...guideLineStyle} />
        <Line x1={peakX} x2={lysisX} y1={peakY} y2={peakY} {...guideLineStyle} />
        <DimensionLine
          param="ct"
          from={[1, ctY]}
          to={[ctX, ctY]}
          labelPosition={[ctX / 2, ctY - LABEL_GAP]}
        />
        <DimensionLine
          param="cft"
          from={[ctX, cftY]}
          to={[cftX, cftY]}
          labelPosition={[(ctX + cftX) / 2, cftY + 2 * LABEL_GAP]}
        />
        {amplitudes.map(({ param, x, y, labelOffset }) => (
          <DimensionLine
            key={param}
            param={param}
            from={[x, axisY]}
            to={[x, y]}
            labelPosition={[x + labelOffset, y - LABEL_GAP]}
          />
        ))}
        <DimensionLine
          param="ml"
          from={[lysisX, peakY]}
          to={[lysisX, getCurveY(frame, mcf * (1 - ml / 100))]}
          labelPosition={[lysisX - 2 * CAP_LENGTH, peakY - LABEL_GAP]}
        />
        <Circle cx={ctX} cy={axisY} r={3.5} fill={colors.card} stroke={color} strokeWidth={2} />
        <Circle cx={cftX} cy={cftEndY} r={3.5} fill={colors.card} stroke={color} strokeWidth={2} />
      </Svg>
    </View>
  );
}
