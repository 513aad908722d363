import type { ScreenState } from '../PreviewApp';

export const REPORT_STATES: ScreenState[] = [];
