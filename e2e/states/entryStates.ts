import type { ScreenState } from '../PreviewApp';

export const ENTRY_STATES: ScreenState[] = [
  { name: 'disclaimer-first-launch', keepsDisclaimer: true },
  { name: 'disclaimer-changed', query: 'seed=changedDisclaimer', keepsDisclaimer: true },
  { name: 'new-empty' },
];
