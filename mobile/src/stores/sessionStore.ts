import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../api/types';

export interface SessionState {
  isRestored: boolean;
  /** Held in memory and in secure storage only. */
  token: string | null;
  account: Schemas['Account'] | null;
  /** The family that the user last chose. */
  familyId: string | null;
  /** An invite that waits for sign-up or sign-in to finish. */
  pendingInviteToken: string | null;
}

export type SessionStore = Mutate<StoreApi<SessionState>, [['zustand/persist', unknown]]>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>()(
    persist(
      (): SessionState => ({ isRestored: false, token: null, account: null, familyId: null, pendingInviteToken: null }),
      {
        name: 'session',
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ account, familyId, pendingInviteToken }) => ({ account, familyId, pendingInviteToken }),
        skipHydration: true,
      },
    ),
  );
}

export function selectMembership({ account, familyId }: SessionState): Schemas['Membership'] | undefined {
  return account?.memberships.find((membership) => membership.familyId === familyId) ?? account?.memberships[0];
}
