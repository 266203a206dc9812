import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/types';

interface DraftState {
  /** Keyed by "<account id>:<name>". */
  drafts: Record<string, unknown>;
}

export type DraftStore = Mutate<StoreApi<DraftState>, [['zustand/persist', unknown]]>;

export function createDraftStore(storage: KeyValueStorage): DraftStore {
  return createStore<DraftState>()(
    persist((): DraftState => ({ drafts: {} }), {
      name: 'drafts',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

export function removeDrafts(store: DraftStore, isRemoved: (key: string) => boolean): void {
  store.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => !isRemoved(key))),
  }));
}
