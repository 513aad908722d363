import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayoutClass } from '../../layout/useLayoutClass';

/** The drawing does not follow the system's text size, so the list comes first from this font scale. */
const LIST_FIRST_FONT_SCALE = 1.5;

export type ViewMode = 'chart' | 'list' | 'both';

/** A tablet shows the chart beside the list. A phone shows one of them, and the user can switch. */
export function useViewMode(): [ViewMode, (mode: ViewMode) => void] {
  const { fontScale } = useWindowDimensions();
  const { hasTwoColumns } = useLayoutClass();
  const [selectedMode, setSelectedMode] = useState<ViewMode | null>(null);
  const defaultMode = fontScale >= LIST_FIRST_FONT_SCALE ? 'list' : 'chart';
  return [hasTwoColumns ? 'both' : (selectedMode ?? defaultMode), setSelectedMode];
}
