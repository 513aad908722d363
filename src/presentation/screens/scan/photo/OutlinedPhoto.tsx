import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PALETTES, TONES } from '../../../../design-system';
import type { BoundingBox } from '../../../../domain/scan/scanTypes';
import type { Photo } from '../../../../ports/PhotoFiles';
import { getRowStatus, type ReviewRow } from '../review/reviewRows';
import { STATUS_APPEARANCES } from '../review/statusAppearances';
import type { PhotoPlacement } from './photoGeometry';

/** Between a value and its outline, as a ratio of the text height. */
const OUTLINE_GAP_RATIO = 0.16;

const ValueOutline = memo(function ValueOutline({
  row,
  box,
  scale,
}: {
  row: ReviewRow;
  box: BoundingBox;
  scale: number;
}) {
  const status = getRowStatus(row);
  const gap = OUTLINE_GAP_RATIO * box.height * scale;
  const borderWidth = Math.max(1, gap / 2);
  const margin = gap + borderWidth / 2;
  return (
    <View
      testID={`outline-${row.fieldKey}`}
      style={{
        position: 'absolute',
        left: box.x * scale - margin,
        top: box.y * scale - margin,
        width: box.width * scale + 2 * margin,
        height: box.height * scale + 2 * margin,
        borderWidth,
        borderRadius: 2 * gap,
        borderStyle: status === 'check' || status === 'unsure' ? 'dashed' : 'solid',
        borderColor: PALETTES.dark[TONES[STATUS_APPEARANCES[status].tone].foreground],
        // The dark edge keeps the light outline visible on white paper.
        boxShadow: `0px 0px 0px ${borderWidth / 2}px ${PALETTES.dark.scrim}`,
      }}
    />
  );
});

interface Props {
  photo: Photo;
  rows: ReviewRow[];
  placement: PhotoPlacement;
}

/** The photo with an outline around each value. Its parent clips it. */
export function OutlinedPhoto({ photo, rows, placement: { scale, left, top } }: Props) {
  return (
    <View style={[styles.photo, { left, top, width: photo.width * scale, height: photo.height * scale }]}>
      {/* `scale` stops Android from decoding at the view's size, which would blur under a zoom. */}
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri: photo.uri }}
        resizeMethod="scale"
        style={StyleSheet.absoluteFill}
      />
      {rows.map(
        (row) =>
          row.scanRow?.box && (
            <ValueOutline key={row.fieldKey} row={row} box={row.scanRow.box} scale={scale} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', pointerEvents: 'none' } });
