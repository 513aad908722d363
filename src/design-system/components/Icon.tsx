import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme';
import type { ColorName } from '../tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative. A control that holds one needs an `aria-label`, or its name would include the glyph. */
export function Icon({ name, size = 20, color = 'accent' }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
