import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '../theme';
import type { ColorName } from '../tokens';
import { TEXT_STYLES, type TextVariant } from '../typography';

/** False where text must ignore the system text size, such as in an exported image. */
export const FontScalingContext = createContext(true);

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: Props) {
  const colors = useColors();
  const allowFontScaling = useContext(FontScalingContext);
  return (
    <Text
      allowFontScaling={allowFontScaling}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color], flexShrink: 1 }, style]}
    />
  );
}
