import { AppText, Column, createThemedStyles, RADIUS, ReflowGrid, SPACE } from '../../../../design-system';
import { listRuleThresholds } from '../../../../domain/algorithm/ruleFields';
import { splitFieldKey } from '../../../../domain/entities/channel';
import type { FindingCode } from '../../../../domain/entities/finding';
import type { MeasurementSource } from '../../../../domain/interpretation/measurement';
import { CHANNEL_COLORS } from '../../../components/channelColors';
import { formatFieldName } from '../../../format/fieldText';
import { formatThreshold } from '../../../format/ruleText';
import { useLocalizer } from '../../../i18n/useLocalizer';

const MIN_TILE_WIDTH = 108;

/** The limits that the rule of `code` compares with, in large numerals. */
export function ThresholdTiles({ code, source }: { code: FindingCode; source: MeasurementSource }) {
  const localizer = useLocalizer();
  const styles = useStyles();
  return (
    <ReflowGrid maxColumnCount={3} minCellWidth={MIN_TILE_WIDTH}>
      {listRuleThresholds(source.channels, code).map((threshold) => (
        <Column
          accessible
          key={threshold.fieldKey}
          testID={`threshold-${threshold.fieldKey}`}
          style={styles.tile}
        >
          <AppText variant="label" color={CHANNEL_COLORS[splitFieldKey(threshold.fieldKey).channel]}>
            {formatFieldName(threshold.fieldKey)}
          </AppText>
          <AppText variant="heading">{formatThreshold(threshold, source.rangeSet, localizer)}</AppText>
        </Column>
      ))}
    </ReflowGrid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
}));
