import type { LocalFile, MediaItem } from '../api/upload';
import type { DraftStore } from './draftStore';
import type { WriteStore } from './writeStore';

export interface MessageDraft {
  text: string;
  media: MediaItem[];
}

interface VoiceNoteDraft {
  recording: LocalFile | null;
}

export const EMPTY_MESSAGE_DRAFT: MessageDraft = { text: '', media: [] };

const CONVERSATION_DRAFT_KEY = /^(.+):(message|voiceNote):([^:]+)$/;

export function mergeDrafts(first: MessageDraft, second: MessageDraft): MessageDraft {
  const texts = new Set([first.text, second.text].filter(Boolean));
  const addedMedia = second.media.filter(({ id }) => !first.media.some((item) => item.id === id));
  return { text: [...texts].join('\n'), media: [...first.media, ...addedMedia] };
}

function moveDraft(store: DraftStore, key: string, accountId: string, name: string, conversationId: string): void {
  const { [key]: draft, ...drafts } = store.getState().drafts;
  const { [key]: familyId, ...familyIds } = store.getState().familyIds;
  const saveDraft = (targetKey: string, value: unknown): void =>
    void store.setState({
      drafts: { ...drafts, [targetKey]: value },
      familyIds: familyId ? { ...familyIds, [targetKey]: familyId } : familyIds,
    });

  const targetKey = `${accountId}:${name}:${conversationId}`;
  if (!drafts[targetKey]) return saveDraft(targetKey, draft);
  // A conversation has one voice note draft, so a second recording becomes an attachment.
  const { recording } = draft as Partial<VoiceNoteDraft>;
  const addition = name === 'message' ? (draft as MessageDraft) : { text: '', media: recording ? [recording] : [] };
  const messageKey = `${accountId}:message:${conversationId}`;
  saveDraft(messageKey, mergeDrafts((drafts[messageKey] as MessageDraft | undefined) ?? EMPTY_MESSAGE_DRAFT, addition));
}

/** Moves the drafts of a conversation that was started offline once the server has answered with another id for it. */
export function followConversationIds(draftStore: DraftStore, writeStore: WriteStore): void {
  // Each move notifies the subscription below, which makes the next one.
  function moveNextDraft(): void {
    const { serverIds } = writeStore.getState();
    for (const key of Object.keys(draftStore.getState().drafts)) {
      const [, accountId = '', name = '', localId = ''] = CONVERSATION_DRAFT_KEY.exec(key) ?? [];
      const conversationId = serverIds[localId];
      if (conversationId) return moveDraft(draftStore, key, accountId, name, conversationId);
    }
  }

  writeStore.subscribe((state, previous) => state.serverIds !== previous.serverIds && moveNextDraft());
  // A picker that was open meanwhile also saves its result under the local id.
  draftStore.subscribe(moveNextDraft);
}
