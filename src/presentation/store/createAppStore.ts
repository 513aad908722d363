import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../../ports/AppServices';
import { entryReducer } from './entrySlice';
import { historyReducer } from './historySlice';
import { linkedTestsReducer } from './linkedTestsSlice';
import { settingsReducer } from './settingsSlice';

const rootReducer = combineReducers({
  settings: settingsReducer,
  entry: entryReducer,
  history: historyReducer,
  linkedTests: linkedTestsReducer,
});

export function createAppStore(services: AppServices) {
  return configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole state on every action, which is too slow with thousands of records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
