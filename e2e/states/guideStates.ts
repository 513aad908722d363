import type { ScreenState } from '../PreviewApp';

export const GUIDE_STATES: ScreenState[] = [];
