import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DraftFields } from '@/stores/draftStore';

const SAVE_DELAY_MILLISECONDS = 400;
const MAX_SAVE_DELAY_MILLISECONDS = 2000;

export type SaveState = 'empty' | 'saving' | 'saved' | 'failed';

export interface DraftSaver {
  stateStore: StoreApi<SaveState>;
  scheduleSave(fields: DraftFields): void;
  /** Writes the latest fields now, unless they are stored. Resolves with whether they are. */
  flushSave(): Promise<boolean>;
}

/** A new draft is not stored until it has a title or a body. */
export function createDraftSaver(
  saveFields: (fields: DraftFields) => Promise<void>,
  isNewDraft: boolean,
): DraftSaver {
  const stateStore = createStore<SaveState>(() => (isNewDraft ? 'empty' : 'saved'));
  const saveLater = debounce(() => void flushSave(), SAVE_DELAY_MILLISECONDS, {
    maxWait: MAX_SAVE_DELAY_MILLISECONDS,
  });
  let unsavedFields: DraftFields | null = null;

  async function flushSave(): Promise<boolean> {
    saveLater.cancel();
    const fields = unsavedFields;
    if (fields === null) {
      return true;
    }
    try {
      await saveFields(fields);
    } catch {
      stateStore.setState('failed');
      return false;
    }
    if (unsavedFields === fields) {
      unsavedFields = null;
      stateStore.setState('saved');
    }
    return true;
  }

  return {
    stateStore,
    scheduleSave(fields) {
      const state = stateStore.getState();
      if (state === 'empty' && fields.title === '' && fields.body === '') {
        return;
      }
      unsavedFields = fields;
      stateStore.setState(state === 'failed' ? 'failed' : 'saving');
      saveLater();
    },
    flushSave,
  };
}
