import type { ScreenState } from '../PreviewApp';

export const SETTINGS_STATES: ScreenState[] = [];
