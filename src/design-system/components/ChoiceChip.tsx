import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a single choice. Its container has the `radiogroup` role. */
export function ChoiceChip({ label, isSelected, onPress, style }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText variant="detailStrong" color={isSelected ? 'onFill' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
