import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme';
import type { ColorName } from '../tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'accent' }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
