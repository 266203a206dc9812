import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/types';

interface DraftState {
  /** Keyed by "<account id>:<name>". */
  drafts: Record<string, unknown>;
  /** By the same key: the family of each draft that belongs to one. */
  familyIds: Record<string, string>;
}

export type DraftStore = Mutate<StoreApi<DraftState>, [['zustand/persist', unknown]]>;

export function createDraftStore(storage: KeyValueStorage): DraftStore {
  return createStore<DraftState>()(
    persist((): DraftState => ({ drafts: {}, familyIds: {} }), {
      name: 'drafts',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

export function removeDrafts(store: DraftStore, isRemoved: (key: string) => boolean): void {
  const filterEntries = <Value>(record: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(record).filter(([key]) => !isRemoved(key)));
  store.setState(({ drafts, familyIds }) => ({ drafts: filterEntries(drafts), familyIds: filterEntries(familyIds) }));
}

/** A draft from a release up to 1.2.0 has no entry in `familyIds`, and is matched by its name. */
export function removeFamilyDrafts(store: DraftStore, accountId: string, familyId: string): void {
  const { familyIds } = store.getState();
  removeDrafts(
    store,
    (key) => key.startsWith(`${accountId}:`) && (familyIds[key] === familyId || key.includes(familyId)),
  );
}
