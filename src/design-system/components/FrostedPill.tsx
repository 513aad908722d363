import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { useContext } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { ColorSchemeContext, createThemedStyles, useColors } from '../theme';
import { SHADOWS } from '../tokens';

const PILL_RADIUS = 32;

function Backdrop() {
  const colorScheme = useContext(ColorSchemeContext);
  const colors = useColors();
  const styles = useStyles();
  if (Platform.OS !== 'ios') return <View style={[styles.backdrop, styles.opaque]} />;
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={colorScheme} tintColor={colors.glassTint} style={styles.backdrop} />;
  }
  return <BlurView tint={colorScheme} style={[styles.backdrop, { backgroundColor: colors.glassTint }]} />;
}

/** A floating capsule: glass on iOS, opaque elsewhere. */
export function FrostedPill({ style, children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.pill, style]}>
      <Backdrop />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { borderRadius: PILL_RADIUS, boxShadow: SHADOWS.floating },
  backdrop: {
    position: 'absolute',
    inset: 0,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  opaque: { backgroundColor: colors.card, borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
