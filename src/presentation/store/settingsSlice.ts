import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_RANGE_SETS } from '../../config/defaultRangeSets';
import { DEFAULT_PREFERENCES, DEFAULT_PROTOCOL } from '../../config/defaultSettings';
import type { RangeSet, RangeSetId } from '../../domain/entities/rangeSet';
import type { LocalProtocol, Preferences } from '../../domain/entities/settings';
import type { RootState } from './createAppStore';

export interface SettingsDocuments {
  preferences: Preferences;
  protocol: LocalProtocol;
}

export const SETTINGS_DOCUMENT_NAMES = ['preferences', 'protocol'] as const;
export type SettingsDocumentName = keyof SettingsDocuments;

/** The storage operation that last failed. After a failed load, nothing is written until the user decides. */
type StorageFault = 'load' | 'save' | null;

interface SettingsState extends SettingsDocuments {
  faults: Record<SettingsDocumentName, StorageFault>;
}

const initialState: SettingsState = {
  preferences: DEFAULT_PREFERENCES,
  protocol: DEFAULT_PROTOCOL,
  faults: { preferences: null, protocol: null },
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<SettingsDocuments>>) => ({
      ...state,
      ...payload,
    }),
    settingsFaultChanged(
      state,
      { payload }: PayloadAction<{ name: SettingsDocumentName; fault: StorageFault }>,
    ) {
      state.faults[payload.name] = payload.fault;
    },
  },
});

export const { settingsChanged, settingsFaultChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectPreferences = (state: RootState) => state.settings.preferences;
export const selectDoseConstants = (state: RootState) => state.settings.protocol.doseConstants;

export function selectRangeSet(state: RootState, id: RangeSetId): RangeSet {
  return state.settings.protocol.editedRangeSets[id] ?? DEFAULT_RANGE_SETS[id];
}

/** The set selected in Settings. A case can use another: see `selectEntryRangeSet`. */
export function selectActiveRangeSet(state: RootState): RangeSet {
  return selectRangeSet(state, selectPreferences(state).activeRangeSetId);
}
