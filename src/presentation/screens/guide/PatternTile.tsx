import { StyleSheet } from 'react-native';
import { PATTERN_EXAMPLE_EXTENT, PATTERN_EXAMPLES } from '../../../config/guideExamples';
import { AppText, Card, Column, SPACE, Touchable } from '../../../design-system';
import { getChannelResult, splitFieldKey } from '../../../domain/entities/channel';
import type { FindingCode } from '../../../domain/entities/finding';
import { CHANNEL_COLORS } from '../../components/channelColors';
import { CurveThumbnail } from '../../components/curve/CurveThumbnail';
import { formatFieldName, RANGE_ARROWS } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppSelector } from '../../store/hooks';
import { selectActiveRangeSet } from '../../store/settingsSlice';

/** A pattern's typical curve over its name and the value that triggers it. */
export function PatternTile({ code, onPress }: { code: FindingCode; onPress: () => void }) {
  const { t } = useLocalizer();
  const { limits } = useAppSelector(selectActiveRangeSet);
  const { channels, trigger } = PATTERN_EXAMPLES[code];
  const { channel } = splitFieldKey(trigger.fieldKey);
  const name = t(`clinical.finding.${code}`);
  const fieldName = formatFieldName(trigger.fieldKey);
  return (
    <Touchable
      aria-label={`${name}, ${fieldName} ${t(`clinical.rangeStatus.${trigger.status}`)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <CurveThumbnail
          result={getChannelResult(channels, channel)}
          limits={limits[channel]}
          extent={PATTERN_EXAMPLE_EXTENT}
          height={56}
        />
        <Column gap="xxs">
          <AppText variant="detailStrong">{name}</AppText>
          <AppText variant="caption" color={CHANNEL_COLORS[channel]}>
            {fieldName} {RANGE_ARROWS[trigger.status]}
          </AppText>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
});
