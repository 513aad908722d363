import { ALGORITHM_STATES } from './algorithmStates';
import { ENTRY_STATES } from './entryStates';
import { GUIDE_STATES } from './guideStates';
import { HISTORY_STATES } from './historyStates';
import { REPORT_STATES } from './reportStates';
import { RESULTS_STATES } from './resultsStates';
import { SCAN_STATES } from './scanStates';
import { SETTINGS_STATES } from './settingsStates';

export const SCREEN_STATES = [
  ...ENTRY_STATES,
  ...RESULTS_STATES,
  ...REPORT_STATES,
  ...SCAN_STATES,
  ...HISTORY_STATES,
  ...ALGORITHM_STATES,
  ...GUIDE_STATES,
  ...SETTINGS_STATES,
];
