import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText, Row, useColors, type ColorName } from '../../../design-system';
import type { Param } from '../../../domain/entities/channel';
import { formatParamName } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';

interface Props {
  /** The inputs that the dashed curve estimates. */
  missingParams?: Param[];
  curveColor?: ColorName;
  hasPreviousCurve?: boolean;
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs" style={styles.item}>
      <Svg aria-hidden width={16} height={10}>
        {children}
      </Svg>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Row>
  );
}

export function formatMissingParams(missingParams: Param[]): string {
  return missingParams.map(formatParamName).join(', ');
}

export function CurveLegend({ missingParams = [], curveColor = 'secondary', hasPreviousCurve }: Props) {
  const { t } = useLocalizer();
  const colors = useColors();
  return (
    <Row wrap gap="md" style={styles.legend}>
      <LegendItem label={t('clinical.curve.referenceBand')}>
        <Rect width={16} height={10} rx={3} fill={colors.band} />
      </LegendItem>
      {hasPreviousCurve && (
        <LegendItem label={t('clinical.curve.previous')}>
          <Line x1={0} x2={16} y1={5} y2={5} stroke={colors.secondary} />
        </LegendItem>
      )}
      {missingParams.length > 0 && (
        <LegendItem label={t('clinical.curve.estimated', { params: formatMissingParams(missingParams) })}>
          <Line
            x1={0}
            x2={16}
            y1={5}
            y2={5}
            stroke={colors[curveColor]}
            strokeWidth={2}
            strokeDasharray={[6, 4]}
          />
        </LegendItem>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 2 }, item: { maxWidth: '100%' } });
