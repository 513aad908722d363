import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Card, DividedColumn, Row, SPACE } from '../../../../design-system';
import { CHANNELS, splitFieldKey, type Channel, type FieldKey } from '../../../../domain/entities/channel';
import type { Photo } from '../../../../ports/PhotoFiles';
import { ChannelTitle } from '../../../components/ChannelTitle';
import type { ReviewRow } from './reviewRows';
import { ReviewRowView } from './ReviewRowView';

/** On iOS each excerpt decodes the whole photo, which takes up to 20 MB. */
const MAX_EXCERPT_COUNT = 6;
const MIN_FULL_PADDING_WINDOW_WIDTH = 360;

interface Props {
  photo: Photo;
  rows: ReviewRow[];
  onRowChange: (row: ReviewRow) => void;
}

interface CardProps extends Props {
  channel: Channel;
  /** The fields whose row shows its part of the photo. */
  excerptFieldKeys: FieldKey[];
}

/** An edit replaces one row and keeps the others, and never changes which rows have an excerpt. */
function haveSameRows(previous: CardProps, next: CardProps): boolean {
  return previous.photo === next.photo && shallowEqual(previous.rows, next.rows);
}

const ReviewCard = memo(function ReviewCard({
  channel,
  photo,
  rows,
  excerptFieldKeys,
  onRowChange,
}: CardProps) {
  const paddingHorizontal = useWindowDimensions().width < MIN_FULL_PADDING_WINDOW_WIDTH ? SPACE.md : SPACE.lg;
  return (
    <Card style={[styles.card, { paddingHorizontal }]}>
      <DividedColumn>
        <Row accessible role="heading" style={styles.header}>
          <ChannelTitle channel={channel} />
        </Row>
        {rows.map((row) => (
          <ReviewRowView
            key={row.fieldKey}
            row={row}
            excerptPhoto={excerptFieldKeys.includes(row.fieldKey) ? photo : null}
            onChange={onRowChange}
          />
        ))}
      </DividedColumn>
    </Card>
  );
}, haveSameRows);

export function ChannelCards({ rows, ...cardProps }: Props) {
  const excerptFieldKeys = rows
    .filter(({ scanRow }) => scanRow?.box && scanRow.reasons.length > 0)
    .slice(0, MAX_EXCERPT_COUNT)
    .map(({ fieldKey }) => fieldKey);

  return CHANNELS.map((channel) => {
    const channelRows = rows.filter(({ fieldKey }) => splitFieldKey(fieldKey).channel === channel);
    if (channelRows.length === 0) return null;
    return (
      <ReviewCard
        {...cardProps}
        key={channel}
        channel={channel}
        rows={channelRows}
        excerptFieldKeys={excerptFieldKeys}
      />
    );
  });
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACE.xs },
  header: { paddingVertical: SPACE.md },
});
