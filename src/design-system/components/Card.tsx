import type { ViewProps } from 'react-native';
import { createThemedStyles } from '../theme';
import { RADIUS, SHADOWS, SPACE } from '../tokens';
import { Column } from './Stack';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <Column {...viewProps} gap="md" style={[styles.card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
