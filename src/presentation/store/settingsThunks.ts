import type { LocalProtocol, Preferences } from '../../domain/entities/settings';
import type { DocumentRepository } from '../../ports/DocumentRepository';
import type { AppThunk } from './createAppStore';
import { isFulfilled } from './isFulfilled';
import {
  settingsChanged,
  settingsFaultChanged,
  type SettingsDocumentName,
  type SettingsDocuments,
} from './settingsSlice';

type SettingsRepository = DocumentRepository<SettingsDocuments[SettingsDocumentName]>;

export function loadSettingsDocument(name: SettingsDocumentName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    try {
      const document = await repositories[name].load();
      if (document) dispatch(settingsChanged({ [name]: document }));
      dispatch(settingsFaultChanged({ name, fault: null }));
    } catch {
      dispatch(settingsFaultChanged({ name, fault: 'load' }));
    }
  };
}

/** Resolves to whether the document is now stored. Never writes over a document that failed to load. */
export function saveSettingsDocument(name: SettingsDocumentName): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repositories }) => {
    const { settings } = getState();
    if (settings.faults[name] === 'load') return false;

    const repository: SettingsRepository = repositories[name];
    const isSaved = await isFulfilled(repository.save(settings[name]));
    dispatch(settingsFaultChanged({ name, fault: isSaved ? null : 'save' }));
    return isSaved;
  };
}

/** Erases a stored document that cannot be read and stores the one in use. Call only after a confirmation. */
export function replaceUnreadableDocument(name: SettingsDocumentName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories }) => {
    // After a failed removal the load fault stays set, and its notice stays on screen.
    if (!(await isFulfilled(repositories[name].remove()))) return;
    dispatch(settingsFaultChanged({ name, fault: null }));
    await dispatch(saveSettingsDocument(name));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ preferences: { ...getState().settings.preferences, ...changes } }));
    return dispatch(saveSettingsDocument('preferences'));
  };
}

export function updateProtocol(changes: Partial<LocalProtocol>): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    dispatch(settingsChanged({ protocol: { ...getState().settings.protocol, ...changes } }));
    return dispatch(saveSettingsDocument('protocol'));
  };
}
