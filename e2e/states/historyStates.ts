import type { ScreenState } from '../PreviewApp';

export const HISTORY_STATES: ScreenState[] = [];
