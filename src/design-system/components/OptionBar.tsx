import { createThemedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';
import { ChoiceChip } from './ChoiceChip';
import { Row } from './Stack';

interface Props<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A segmented control whose options wrap when the text is large. */
export function OptionBar<Value extends string>({ label, options, selectedValue, onSelect }: Props<Value>) {
  const styles = useStyles();
  return (
    <Row wrap gap="xxs" align="stretch" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          style={styles.option}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: SPACE.xxs, borderRadius: RADIUS.field, backgroundColor: colors.field },
  option: { flexGrow: 1, borderRadius: RADIUS.field - SPACE.xxs },
}));
