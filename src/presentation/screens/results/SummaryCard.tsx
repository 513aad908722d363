import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row, SPACE } from '../../../design-system';
import { getCurveExtent } from '../../../domain/curve/curvePath';
import type { Interpretation } from '../../../domain/entities/interpretation';
import type { MeasurementSource } from '../../../domain/interpretation/measurement';
import { CHANNEL_COLORS } from '../../components/channelColors';
import { CurveThumbnail } from '../../components/curve/CurveThumbnail';
import { Headline } from '../../components/evaluation/Headline';
import { FindingBadges } from '../../components/FindingBadges';
import { useLocalizer } from '../../i18n/useLocalizer';

/** Memoized, so that a change of dose target draws no curve again. */
const CurveStrip = memo(function CurveStrip({ channels, rangeSet }: MeasurementSource) {
  const extent = getCurveExtent(channels);
  return (
    <Row aria-hidden>
      {channels.map((result) => (
        <Column key={result.channel} fill style={styles.curve}>
          <CurveThumbnail result={result} limits={rangeSet.limits[result.channel]} extent={extent} />
          <AppText
            allowFontScaling={false}
            variant="label"
            color={CHANNEL_COLORS[result.channel]}
            style={styles.curveLabel}
          >
            {result.channel}
          </AppText>
        </Column>
      ))}
    </Row>
  );
});

export function SummaryCard({ interpretation }: { interpretation: Interpretation }) {
  const { t } = useLocalizer();
  const { channels, rangeSet, findings } = interpretation;
  return (
    <Card style={styles.card}>
      <Headline evaluation={interpretation} />
      {findings.length > 1 && <FindingBadges evaluation={interpretation} />}
      <CurveStrip channels={channels} rangeSet={rangeSet} />
      {findings.length > 0 && (
        <AppText variant="detail" color="secondary">
          {t('clinical.treatOnlyIfBleeding')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  curve: { maxWidth: 104 },
  curveLabel: { fontSize: 10, textAlign: 'center' },
});
