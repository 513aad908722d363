import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, DividedColumn, Row, SPACE } from '../../../../design-system';
import { CHANNELS, splitFieldKey } from '../../../../domain/entities/channel';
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

export function ChannelCards({ photo, rows, onRowChange }: Props) {
  const paddingHorizontal = useWindowDimensions().width < MIN_FULL_PADDING_WINDOW_WIDTH ? SPACE.md : SPACE.lg;
  const excerptRows = rows
    .filter(({ scanRow }) => scanRow?.box && scanRow.reasons.length > 0)
    .slice(0, MAX_EXCERPT_COUNT);

  return CHANNELS.map((channel) => {
    const channelRows = rows.filter(({ fieldKey }) => splitFieldKey(fieldKey).channel === channel);
    if (channelRows.length === 0) return null;
    return (
      <Card key={channel} style={[styles.card, { paddingHorizontal }]}>
        <DividedColumn>
          <Row accessible role="heading" style={styles.header}>
            <ChannelTitle channel={channel} />
          </Row>
          {channelRows.map((row) => (
            <ReviewRowView
              key={row.fieldKey}
              row={row}
              excerptPhoto={excerptRows.includes(row) ? photo : null}
              onChange={onRowChange}
            />
          ))}
        </DividedColumn>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACE.xs },
  header: { paddingVertical: SPACE.md },
});
