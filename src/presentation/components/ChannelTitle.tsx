import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, RADIUS, Row, SPACE, useColors } from '../../design-system';
import type { Channel } from '../../domain/entities/channel';
import { CHANNEL_COLORS } from './channelColors';

interface Props {
  channel: Channel;
  detail?: string;
  /** At the end of the name's line. */
  accessory?: ReactNode;
}

/** A channel's name beside a bar of its color. */
export function ChannelTitle({ channel, detail, accessory }: Props) {
  const backgroundColor = useColors()[CHANNEL_COLORS[channel]];
  return (
    <Row gap="md" align="stretch" style={styles.title}>
      <View style={[styles.bar, { backgroundColor }]} />
      <Column style={styles.title}>
        <Row wrap gap="xs" justify="space-between" style={styles.nameLine}>
          <AppText variant="cardTitle">{channel}</AppText>
          {accessory}
        </Row>
        {detail !== undefined && (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  bar: { width: 5, marginVertical: SPACE.xxs, borderRadius: RADIUS.full },
  // As tall as a badge, so that one can appear without moving what follows.
  nameLine: { minHeight: 24 },
});
