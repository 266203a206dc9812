import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import { removeDrafts } from '../../stores/draftStore';
import { useRuntime } from '../useRuntime';
import { useAccount } from '../useSession';
import type { CapsuleItemContent } from './useTimeCapsules';

export interface ItemDraft extends CapsuleItemContent {
  /** The id of the item that it changes, or the kind of a new item. */
  id: string;
  discard(): void;
}

export function getItemDraftName(timeCapsuleId: string, draftId: string): string {
  return `timeCapsule:${timeCapsuleId}:${draftId}`;
}

/** The letters and recordings for `capsule` that were left without saving, and that differ from its items. */
export function useItemDrafts({ id: timeCapsuleId, items }: Schemas['TimeCapsule']): ItemDraft[] {
  const store = useRuntime().drafts;
  const keyPrefix = `${useAccount().id}:${getItemDraftName(timeCapsuleId, '')}`;
  return Object.entries(useStore(store, ({ drafts }) => drafts))
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, content]) => ({
      ...(content as CapsuleItemContent),
      id: key.slice(keyPrefix.length),
      discard: () => removeDrafts(store, (draftKey) => draftKey === key),
    }))
    .filter(({ id, text, media }) => {
      const item = items.find((each) => each.id === id);
      return text.trim() !== (item?.text ?? '') || media?.id !== item?.media?.id;
    });
}
