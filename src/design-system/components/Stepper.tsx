import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Stack';

interface Props {
  value: number;
  valueText: string;
  min: number;
  max: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
}

export function Stepper({ value, valueText, min, max, decreaseLabel, increaseLabel, onChange }: Props) {
  return (
    <Row gap="xs">
      <Button
        isIconOnly
        icon="remove"
        variant="raised"
        label={decreaseLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="bodyStrong" style={styles.value}>
        {valueText}
      </AppText>
      <Button
        isIconOnly
        icon="add"
        variant="raised"
        label={increaseLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 54, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
