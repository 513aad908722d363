import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import {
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
import type { ReviewRow } from '../review/reviewRows';
import { OutlinedPhoto } from './OutlinedPhoto';
import { fitRegion, getValueRegion } from './photoGeometry';
import { PhotoViewer } from './PhotoViewer';

const MIN_PHOTO_HEIGHT = 120;

interface Props {
  photo: Photo;
  rows: ReviewRow[];
  maxPhotoHeight: number;
  /** Under the photo. */
  children: ReactNode;
}

/** The part of the photo that holds the values. A tap opens the whole photo, which can be zoomed. */
export function PhotoCard({ photo, rows, maxPhotoHeight, children }: Props) {
  const { t } = useLocalizer();
  const [width, handleLayout] = useMeasuredWidth(useWindowDimensions().width - 2 * SPACE.lg);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const region = getValueRegion(
    photo,
    rows.flatMap(({ scanRow }) => scanRow?.box ?? []),
  );
  const height = Math.max(MIN_PHOTO_HEIGHT, Math.min(maxPhotoHeight, (width * region.height) / region.width));
  const openViewer = () => {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  };

  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint={t('scan.photo.open')} testID="photo-card" onPress={openViewer}>
        <Column onLayout={handleLayout} style={[styles.viewport, { height }]}>
          <OutlinedPhoto photo={photo} rows={rows} placement={fitRegion(photo, region, { width, height })} />
        </Column>
        <Row style={styles.caption}>
          <Column fill>{children}</Column>
          <Icon name="expand-outline" size={22} />
        </Row>
      </Touchable>
      {isViewerOpen && <PhotoViewer photo={photo} rows={rows} onClose={() => setIsViewerOpen(false)} />}
    </Card>
  );
}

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
