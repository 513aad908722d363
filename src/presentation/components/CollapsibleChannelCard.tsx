import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Row, SPACE, Touchable } from '../../design-system';
import type { Channel } from '../../domain/entities/channel';
import { useLocalizer } from '../i18n/useLocalizer';
import { ChannelTitle } from './ChannelTitle';

export type BadgeProps = ComponentProps<typeof Badge>;

interface Props {
  channel: Channel;
  badge: BadgeProps | null;
  /** Replaces the channel's description while the card is collapsed. */
  thumbnail?: ReactNode;
  isExpanded: boolean;
  onExpansionChange: (isExpanded: boolean) => void;
  headerTestID: string;
  children: ReactNode;
}

export function CollapsibleChannelCard({ channel, badge, isExpanded, ...props }: Props) {
  const { t } = useLocalizer();
  const description = t(`clinical.channel.${channel}`);
  const thumbnail = !isExpanded && props.thumbnail;
  return (
    <Card style={[styles.card, isExpanded && styles.expandedCard]}>
      <Touchable
        aria-label={[channel, description, badge?.label].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        testID={props.headerTestID}
        onPress={() => props.onExpansionChange(!isExpanded)}
        style={styles.header}
      >
        <ChannelTitle
          channel={channel}
          detail={thumbnail ? undefined : description}
          accessory={
            <Row wrap style={styles.summary}>
              {thumbnail}
              {badge && <Badge {...badge} />}
            </Row>
          }
        />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
      {isExpanded && props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.sm + SPACE.xxs },
  expandedCard: { paddingBottom: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  summary: { flexShrink: 1 },
});
