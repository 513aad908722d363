import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../../../design-system';

const STROKE_WIDTH = 4;

const CORNER_STYLES = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks. They only help to aim: the photo is not cropped to them. */
export function FrameGuide() {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.md,
    left: SPACE.md,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADIUS.field,
    // The accent shows on white paper and on a dark screen alike.
    borderColor: colors.accent,
  },
}));
