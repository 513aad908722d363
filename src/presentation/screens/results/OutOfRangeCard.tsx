import { AppText, Card, Column, Icon, Row } from '../../../design-system';
import { splitFieldKey } from '../../../domain/entities/channel';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { CHANNEL_COLORS } from '../../components/channelColors';
import { ReadingChips } from '../../components/ReadingChips';
import { useLocalizer } from '../../i18n/useLocalizer';

/** The out-of-range values that no finding uses, by channel. */
export function OutOfRangeCard({ interpretation }: { interpretation: Interpretation }) {
  const { t } = useLocalizer();
  const { channels, findings, otherOutOfRangeFields } = interpretation;
  if (otherOutOfRangeFields.length === 0) return null;

  return (
    <Card>
      <Row>
        <Icon name="warning" size={18} color="warning" />
        <AppText role="heading" variant="cardTitle">
          {t(findings.length > 0 ? 'clinical.otherOutOfRangeTitle' : 'clinical.outOfRangeTitle')}
        </AppText>
      </Row>
      {channels.map(({ channel }) => {
        const fieldKeys = otherOutOfRangeFields.filter(
          (fieldKey) => splitFieldKey(fieldKey).channel === channel,
        );
        if (fieldKeys.length === 0) return null;
        return (
          <Column key={channel} accessible gap="xs" testID={`out-of-range-${channel}`}>
            <AppText variant="label" color={CHANNEL_COLORS[channel]}>
              {channel}
            </AppText>
            <ReadingChips isChannelImplied source={interpretation} fieldKeys={fieldKeys} />
          </Column>
        );
      })}
    </Card>
  );
}
