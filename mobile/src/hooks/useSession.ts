import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../api/types';
import type { SessionState } from '../stores/sessionStore';
import { useRuntime } from './useRuntime';

// Contexts update in the same render as the navigator, so no screen renders with a null account after sign-out.
export const AccountContext = createContext<Schemas['Account'] | null>(null);
export const MembershipContext = createContext<Schemas['Membership'] | undefined>(undefined);

export function useSession<Value>(selector: (session: SessionState) => Value): Value {
  return useStore(useRuntime().session, selector);
}

export function useAccount(): Schemas['Account'] {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out.');
  return account;
}

/** The current family, and the user's own Person in it. */
export function useMembership(): Schemas['Membership'] {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership was called without a current family.');
  return membership;
}
