import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const touchTarget = { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE };

/** The base of every control: a button role, a 44 pt target and pressed feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [touchTarget, style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}
