import { use } from 'react';
import { useStore } from 'zustand';
import { removeDrafts } from '../stores/draftStore';
import { useRuntime } from './useRuntime';
import { MembershipContext, useAccount } from './useSession';

export interface Draft<Value> {
  value: Value;
  isSaved: boolean;
  update(changes: Partial<Value>): void;
  clear(): void;
}

/** Form state that survives leaving the screen and restarting the app. `name` includes the ids that it belongs to. */
export function useDraft<Value extends object>(
  name: string,
  initialValue: Value,
  { isAccountWide = false } = {},
): Draft<Value> {
  const familyId = use(MembershipContext)?.familyId;
  const store = useRuntime().drafts;
  const key = `${useAccount().id}:${name}`;
  const savedValue = useStore(store, ({ drafts }) => drafts[key] as Value | undefined);
  return {
    value: savedValue ?? initialValue,
    isSaved: savedValue !== undefined,
    update: (changes) =>
      store.setState(({ drafts, familyIds }) => ({
        familyIds: isAccountWide || !familyId ? familyIds : { ...familyIds, [key]: familyId },
        drafts: { ...drafts, [key]: { ...((drafts[key] as Value | undefined) ?? initialValue), ...changes } },
      })),
    clear: () => removeDrafts(store, (draftKey) => draftKey === key),
  };
}
