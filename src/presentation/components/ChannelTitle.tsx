import { View } from 'react-native';
import { AppText, Column, RADIUS, Row, useColors } from '../../design-system';
import type { Channel } from '../../domain/entities/channel';
import { CHANNEL_COLORS } from './channelColors';

/** A channel's name beside a bar of its color. */
export function ChannelTitle({ channel, detail }: { channel: Channel; detail?: string }) {
  const backgroundColor = useColors()[CHANNEL_COLORS[channel]];
  return (
    <Row gap="md" align="stretch" style={{ flexShrink: 1 }}>
      <View style={{ width: 5, marginVertical: 2, borderRadius: RADIUS.full, backgroundColor }} />
      <Column style={{ flexShrink: 1 }}>
        <AppText variant="cardTitle">{channel}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
