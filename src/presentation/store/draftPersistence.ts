import { AppState } from 'react-native';
import type { EntryForm } from '../../domain/entities/entryForm';
import type { DocumentRepository } from '../../ports/DocumentRepository';
import type { AppStore, AppThunk, RootState } from './createAppStore';
import { selectForm, selectHasUnsavedEntry } from './entrySelectors';
import { draftRestored, draftSaveSettled } from './entrySlice';
import { checkEntryAge } from './entryThunks';
import { isFulfilled } from './isFulfilled';

const DRAFT_SAVE_DELAY_MS = 400;

function selectDraft(state: RootState): EntryForm | null {
  return selectHasUnsavedEntry(state) ? selectForm(state) : null;
}

export function restoreDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    try {
      const form = await repositories.draft.load();
      if (!form) return;
      dispatch(draftRestored(form));
      dispatch(checkEntryAge());
      if (!selectDraft(getState())) await repositories.draft.remove();
    } catch {
      // New starts empty, and the next entry replaces the stored draft.
    }
  };
}

/**
 * Mirrors the unsaved entry to `repository`: after a pause in typing, and at once when the entry is cleared
 * or saved, or the app leaves the foreground. A failed write is retried then too. Returns a function
 * that stops it.
 */
export function startDraftPersistence(
  store: AppStore,
  repository: DocumentRepository<EntryForm>,
): () => void {
  let draft = selectDraft(store.getState());
  let isStored = true;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function cancelTimer() {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  async function writeDraft() {
    cancelTimer();
    isStored = true;
    const isWritten = await isFulfilled(draft ? repository.save(draft) : repository.remove());
    if (!isWritten) isStored = false;
    store.dispatch(draftSaveSettled(isWritten || draft === null));
  }

  const unsubscribe = store.subscribe(() => {
    const nextDraft = selectDraft(store.getState());
    if (nextDraft === draft) return;
    draft = nextDraft;
    isStored = false;
    cancelTimer();
    if (draft) timer = setTimeout(writeDraft, DRAFT_SAVE_DELAY_MS);
    else void writeDraft();
  });

  const appStateSubscription = AppState.addEventListener('change', () => {
    if (!isStored) void writeDraft();
  });

  return () => {
    cancelTimer();
    unsubscribe();
    appStateSubscription.remove();
  };
}
