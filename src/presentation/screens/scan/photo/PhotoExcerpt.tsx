import { StyleSheet, View } from 'react-native';
import { PALETTES, RADIUS } from '../../../../design-system';
import type { BoundingBox } from '../../../../domain/scan/scanTypes';
import type { Photo } from '../../../../ports/PhotoFiles';
import { OutlinedPhoto } from './OutlinedPhoto';
import { fitRegion } from './photoGeometry';

const EXCERPT_SIZE = { width: 132, height: 36 };
/** The margins around the value, in text heights. */
const MARGINS = { left: 4, right: 2, vertical: 0.4 };

/** The line of the photo that a doubtful value was read from. */
export function PhotoExcerpt({ photo, box }: { photo: Photo; box: BoundingBox }) {
  const region = {
    x: box.x - MARGINS.left * box.height,
    y: box.y - MARGINS.vertical * box.height,
    width: box.width + (MARGINS.left + MARGINS.right) * box.height,
    height: (1 + 2 * MARGINS.vertical) * box.height,
  };
  return (
    <View testID="photo-excerpt" style={styles.excerpt}>
      <OutlinedPhoto photo={photo} rows={[]} placement={fitRegion(photo, region, EXCERPT_SIZE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: {
    ...EXCERPT_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: PALETTES.dark.field,
  },
});
