import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DRAFTS_VERSION = 1;

// A draft that cannot be stored stays in memory. Saving it reports the storage failure.
const draftStorage = {
  ...AsyncStorage,
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => {}),
};

/** A persisted store of one user's unsaved input by key, and of the selected campaign. */
export function createDraftStore(userId) {
  return createStore(
    persist(() => ({ selectedCampaignId: null, drafts: {} }), {
      name: `drafts:${userId}`,
      version: DRAFTS_VERSION,
      storage: createJSONStorage(() => draftStorage),
      skipHydration: true,
    }),
  );
}

/** Stores the JSON value `draft` under `key`, or removes the key if `draft` is undefined. */
export function setDraft(draftStore, key, draft) {
  draftStore.setState(({ drafts: { [key]: previousDraft, ...otherDrafts } }) => ({
    drafts: draft === undefined ? otherDrafts : { ...otherDrafts, [key]: draft },
  }));
}
