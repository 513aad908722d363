import { PATTERN_EXAMPLE_EXTENT, PATTERN_EXAMPLES } from '../../../config/guideExamples';
import { AppText, Card, Column, Row } from '../../../design-system';
import { splitFieldKey } from '../../../domain/entities/channel';
import type { FindingCode } from '../../../domain/entities/finding';
import type { RangeSet } from '../../../domain/entities/rangeSet';
import { ChannelTitle } from '../../components/ChannelTitle';
import { ClotCurveChart } from '../../components/curve/ClotCurveChart';
import { CurveLegend } from '../../components/curve/CurveLegend';
import { ReadingChips } from '../../components/ReadingChips';
import { useLocalizer } from '../../i18n/useLocalizer';

/** The pattern's curves one above the other, so that a later CT shows as a shift on the same time axis. */
export function PatternExampleCard({ code, rangeSet }: { code: FindingCode; rangeSet: RangeSet }) {
  const { t } = useLocalizer();
  const { channels, trigger, comparedFieldKey } = PATTERN_EXAMPLES[code];
  const fieldKeys = [trigger.fieldKey, comparedFieldKey];
  return (
    <Card>
      {channels.map((result) => (
        <Column key={result.channel} gap="sm">
          <Row wrap justify="space-between">
            <ChannelTitle channel={result.channel} />
            <ReadingChips
              source={{ channels, rangeSet }}
              fieldKeys={fieldKeys.filter((fieldKey) => splitFieldKey(fieldKey).channel === result.channel)}
            />
          </Row>
          <ClotCurveChart
            result={result}
            limits={rangeSet.limits[result.channel]}
            extent={PATTERN_EXAMPLE_EXTENT}
          />
        </Column>
      ))}
      <Row wrap justify="space-between">
        <CurveLegend />
        <AppText variant="caption" color="secondary">
          {t('guide.pattern.example')}
        </AppText>
      </Row>
      <AppText variant="bodyStrong">{t(`guide.pattern.appearance.${code}`)}</AppText>
    </Card>
  );
}
