import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SPACE } from '../tokens';
import { Row } from './Stack';

interface Props {
  maxColumnCount: number;
  /** In points at the default text size. Larger text raises it, and the grid drops columns. */
  minCellWidth: number;
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

export function ReflowGrid({ maxColumnCount, minCellWidth, gap, children }: Props) {
  const { fontScale, width } = useWindowDimensions();
  const cellStyle = {
    // One more cell of this basis never fits a row; flexGrow then shares out the remainder.
    flexBasis: `${100 / (maxColumnCount + 1) + 1}%`,
    flexGrow: 1,
    minWidth: Math.min(minCellWidth * fontScale, width * 0.7),
  } as const;
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={cellStyle}>
          {child}
        </View>
      ))}
    </Row>
  );
}
