import { useWindowDimensions } from 'react-native';

const SIDE_BAR_MIN_WIDTH = 600;
const TWO_COLUMN_MIN_WIDTH = 800;

export function useLayoutClass(): { hasSideBar: boolean; hasTwoColumns: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return {
    hasSideBar: width >= SIDE_BAR_MIN_WIDTH,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH * Math.max(1, fontScale),
  };
}
