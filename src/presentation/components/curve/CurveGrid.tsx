import { StyleSheet } from 'react-native';
import { AppText, Column, Row, useMeasuredWidth, SPACE } from '../../../design-system';
import { buildClotCurve } from '../../../domain/curve/buildClotCurve';
import { getCurveExtent } from '../../../domain/curve/curvePath';
import { PARAM_UNITS } from '../../../domain/entities/channel';
import type { MeasurementSource } from '../../../domain/interpretation/measurement';
import { useLocalizer } from '../../i18n/useLocalizer';
import { CHANNEL_COLORS } from '../channelColors';
import { ClotCurveChart } from './ClotCurveChart';
import { NARROW_CHART_WIDTH } from './CurveBackdrop';
import { CurveLegend, formatMissingParams } from './CurveLegend';

const MIN_CHART_WIDTH = 100;

/** Every entered channel side by side, on shared axes. */
export function CurveGrid({ source: { channels, rangeSet } }: { source: MeasurementSource }) {
  const { t, formatQuantity } = useLocalizer();
  const [width, handleLayout] = useMeasuredWidth(320);
  const extent = getCurveExtent(channels);
  const preferredColumnCount = channels.length === 4 ? 2 : Math.min(channels.length, 3);
  const fittingColumnCount = Math.floor((width + SPACE.sm) / (MIN_CHART_WIDTH + SPACE.sm));
  const columnCount = Math.max(1, Math.min(preferredColumnCount, fittingColumnCount));
  const chartWidth = Math.floor((width - SPACE.sm * (columnCount - 1)) / columnCount) - 1;

  return (
    <Column gap="sm">
      <Row wrap align="flex-start" onLayout={handleLayout}>
        {channels.map((result) => {
          const limits = rangeSet.limits[result.channel];
          const missingParams = buildClotCurve(result, limits)?.missingParams ?? [];
          return (
            <Column key={result.channel} gap="xxs" style={[styles.cell, { width: chartWidth }]}>
              <AppText variant="label" color={CHANNEL_COLORS[result.channel]}>
                {result.channel}
                {result.ct !== null && chartWidth < NARROW_CHART_WIDTH && (
                  <AppText variant="caption" color="secondary">
                    {`  ${formatQuantity(result.ct, PARAM_UNITS.ct)}`}
                  </AppText>
                )}
              </AppText>
              <ClotCurveChart
                result={result}
                limits={limits}
                extent={extent}
                plotHeight={columnCount === 1 ? 104 : 80}
              />
              {missingParams.length > 0 && (
                <AppText variant="caption" color="secondary">
                  {t('clinical.curve.estimated', { params: formatMissingParams(missingParams) })}
                </AppText>
              )}
            </Column>
          );
        })}
      </Row>
      <CurveLegend />
      <AppText variant="caption" color="secondary">
        {t('report.sharedScale')} {t('clinical.curve.caption')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { maxWidth: '100%' } });
