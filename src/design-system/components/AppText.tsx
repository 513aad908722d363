import { Text, type TextProps } from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../tokens';
import { TEXT_STYLES, type TextVariant } from '../typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const colors = useColors();
  return (
    <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color], flexShrink: 1 }, style]} />
  );
}
