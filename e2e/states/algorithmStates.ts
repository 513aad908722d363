import type { ScreenState } from '../PreviewApp';

export const ALGORITHM_STATES: ScreenState[] = [];
