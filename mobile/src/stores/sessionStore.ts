import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../api/types';

export interface PendingTarget {
  target: Schemas['Target'];
  familyId?: string | null;
  /** The notification to mark as read when `target` opens. */
  notificationId?: string;
}

export interface SessionState {
  isRestored: boolean;
  /** Held in memory and in secure storage only. */
  token: string | null;
  account: Schemas['Account'] | null;
  /** The family that the user last chose. */
  familyId: string | null;
  /** The token of an invite to open after sign-up or sign-in. */
  pendingInviteToken: string | null;
  /** Set by a link or a notification tap, and cleared by `usePendingLinks`. */
  pendingTarget: PendingTarget | null;
  /** Sent with the confirmation, so that the server applies the password of this device's sign-up. */
  signUpToken: string | null;
  /** The installation's id, which is also its push token. */
  installationId: string;
  /** "<id>:<count>" of the newest notifications that `collectNotifications` has processed. */
  handledNotificationKeys: string[];
  /** The newest build whose update prompt was shown. */
  offeredBuild: number;
}

export type SessionStore = Mutate<StoreApi<SessionState>, [['zustand/persist', unknown]]>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>()(
    persist(
      (): SessionState => ({
        isRestored: false,
        token: null,
        account: null,
        familyId: null,
        pendingInviteToken: null,
        pendingTarget: null,
        signUpToken: null,
        installationId: randomUUID(),
        handledNotificationKeys: [],
        offeredBuild: 0,
      }),
      {
        name: 'session',
        storage: createJSONStorage(() => AsyncStorage),
        partialize: ({ isRestored, token, pendingTarget, ...persisted }) => persisted,
        skipHydration: true,
      },
    ),
  );
}

export function selectMembership({ account, familyId }: SessionState): Schemas['Membership'] | undefined {
  return account?.memberships.find((membership) => membership.familyId === familyId) ?? account?.memberships[0];
}
