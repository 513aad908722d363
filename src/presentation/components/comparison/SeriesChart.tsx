import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { AppText, FONT_FAMILY, Row, useColors, useMeasuredWidth } from '../../../design-system';
import type { TrendSeries } from '../../../domain/comparison/buildTrendSeries';
import { splitFieldKey } from '../../../domain/entities/channel';
import { getRangeStatus, type Limits } from '../../../domain/entities/rangeSet';
import { formatFieldName, formatLimits, getFieldUnit, RANGE_ARROWS } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { CHANNEL_COLORS } from '../channelColors';

const PLOT_HEIGHT = 72;
/** Room above the highest point for its label, and under the lowest for its marker. */
const PLOT_PADDING = { top: 22, bottom: 8 };
const AXIS_HEIGHT = 16;

interface Props {
  series: TrendSeries;
  limits: Limits;
  /** One label a test. Tests are evenly spaced, so that two close in time do not overlap. */
  timeLabels: string[];
}

/** One field over the tests of a case, on its reference band. */
export function SeriesChart({ series: { fieldKey, points }, limits, timeLabels }: Props) {
  const localizer = useLocalizer();
  const colors = useColors();
  const [width, handleLayout] = useMeasuredWidth(320);
  const color = colors[CHANNEL_COLORS[splitFieldKey(fieldKey).channel]];

  const plottedValues = [...points.map(({ value }) => value), limits.low, limits.high].filter(
    (value) => value !== null,
  );
  const minValue = Math.min(...plottedValues);
  const valueSpan = Math.max(...plottedValues) - minValue || 1;
  const valueHeight = PLOT_HEIGHT - PLOT_PADDING.top - PLOT_PADDING.bottom;
  const getY = (value: number) => PLOT_PADDING.top + valueHeight * (1 - (value - minValue) / valueSpan);
  const getX = (testIndex: number) => (width * (testIndex + 0.5)) / timeLabels.length;
  const bandTop = limits.high === null ? 0 : getY(limits.high);
  const bandBottom = limits.low === null ? PLOT_HEIGHT : getY(limits.low);

  const name = formatFieldName(fieldKey);
  const unit = getFieldUnit(fieldKey);
  const spokenPoints = points.map(
    ({ testIndex, value }) => `${timeLabels[testIndex]} ${localizer.formatQuantity(value, unit)}`,
  );

  return (
    <View accessible role="img" aria-label={[name, ...spokenPoints].join(', ')} onLayout={handleLayout}>
      <Row justify="space-between" wrap style={{ marginBottom: 4 }}>
        <AppText variant="detailStrong">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {formatLimits(limits, localizer)} {unit}
        </AppText>
      </Row>
      <Svg width="100%" height={PLOT_HEIGHT + AXIS_HEIGHT}>
        <Rect y={bandTop} width={width} height={bandBottom - bandTop} rx={4} fill={colors.band} />
        <Polyline
          points={points.map(({ testIndex, value }) => `${getX(testIndex)},${getY(value)}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
        />
        <G fontFamily={FONT_FAMILY.semibold} fontSize={12} textAnchor="middle">
          {points.map(({ testIndex, value }) => {
            const arrow = RANGE_ARROWS[getRangeStatus(value, limits)];
            return (
              <G key={testIndex}>
                <Circle
                  cx={getX(testIndex)}
                  cy={getY(value)}
                  r={4}
                  fill={colors.card}
                  stroke={color}
                  strokeWidth={2}
                />
                <SvgText x={getX(testIndex)} y={getY(value) - 9} fill={arrow ? colors.warning : colors.text}>
                  {`${localizer.formatNumber(value)}${arrow}`}
                </SvgText>
              </G>
            );
          })}
        </G>
        <G fontFamily={FONT_FAMILY.regular} fontSize={11} textAnchor="middle" fill={colors.secondary}>
          {timeLabels.map((label, testIndex) => (
            <SvgText key={testIndex} x={getX(testIndex)} y={PLOT_HEIGHT + AXIS_HEIGHT - 3}>
              {label}
            </SvgText>
          ))}
        </G>
      </Svg>
    </View>
  );
}
