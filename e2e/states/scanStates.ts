import type { ScreenState } from '../PreviewApp';

export const SCAN_STATES: ScreenState[] = [];
