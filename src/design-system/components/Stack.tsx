import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '../tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, fill, style, ...viewProps }: StackProps) {
  const layout = { gap: gap && SPACE[gap], alignItems: align, flex: fill ? 1 : undefined };
  return <View {...viewProps} style={[layout, style]} />;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...stackProps }: RowProps) {
  const layout = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  } as const;
  return <Column {...stackProps} gap={gap} align={align} style={[layout, style]} />;
}
