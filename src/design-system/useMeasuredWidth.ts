import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is `initialWidth` until its first layout, and its `onLayout` handler. */
export function useMeasuredWidth(initialWidth: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, handleLayout];
}
