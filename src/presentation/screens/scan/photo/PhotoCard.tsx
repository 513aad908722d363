import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Card,
  Column,
  Icon,
  PALETTES,
  RADIUS,
  Row,
  SPACE,
  Touchable,
  useMeasuredWidth,
} from '../../../../design-system';
import type { Photo } from '../../../../ports/PhotoFiles';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { getRowStatus, type ReviewRow } from '../review/reviewRows';
import { STATUS_APPEARANCES } from '../review/statusAppearances';
import { OutlinedPhoto } from './OutlinedPhoto';
import { fitRegion, getValueRegion } from './photoGeometry';

const MIN_PHOTO_HEIGHT = 120;
const COUNTED_STATUSES = ['clear', 'check', 'unsure', 'missing'] as const;

interface Props {
  photo: Photo;
  rows: ReviewRow[];
  maxPhotoHeight: number;
  onPress: () => void;
}

/** The part of the photo that holds the values, over the number of rows with each mark. */
export const PhotoCard = memo(function PhotoCard({ photo, rows, maxPhotoHeight, onPress }: Props) {
  const { t } = useLocalizer();
  const [width, handleLayout] = useMeasuredWidth(useWindowDimensions().width - 2 * SPACE.lg);

  const region = getValueRegion(
    photo,
    rows.flatMap(({ scanRow }) => scanRow?.box ?? []),
  );
  const height = Math.max(MIN_PHOTO_HEIGHT, Math.min(maxPhotoHeight, (width * region.height) / region.width));
  // The counts tell of doubtful rows further down the list, and are the legend of the outlines.
  const countBadges = COUNTED_STATUSES.flatMap((status) => {
    const count = rows.filter((row) => getRowStatus(row) === status).length;
    return count > 0
      ? { ...STATUS_APPEARANCES[status], label: t(`scan.statusCount.${status}`, { count }) }
      : [];
  });
  const spokenName = [t('scan.photo.open'), ...countBadges.map(({ label }) => label)].join(', ');

  return (
    <Card style={styles.card}>
      <Touchable aria-label={spokenName} onPress={onPress}>
        <Column onLayout={handleLayout} style={[styles.viewport, { height }]}>
          <OutlinedPhoto photo={photo} rows={rows} placement={fitRegion(photo, region, { width, height })} />
        </Column>
        <Row style={styles.caption}>
          <Row fill wrap gap="xs">
            {countBadges.map((badge) => (
              <Badge key={badge.tone} {...badge} />
            ))}
          </Row>
          <Icon name="expand-outline" size={22} />
        </Row>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  viewport: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: PALETTES.dark.field,
  },
  caption: { padding: SPACE.md },
});
