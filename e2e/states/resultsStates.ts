import type { ScreenState } from '../PreviewApp';

export const RESULTS_STATES: ScreenState[] = [];
