import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useAssistantFollowUp } from '../../hooks/assistant/useAssistantFollowUp';
import { usePickMedia, type PickOptions } from '../../hooks/media/usePickMedia';
import { useMessageDraft, useSendMessage } from '../../hooks/messages/useMessages';
import { mergeDrafts, type MessageDraft } from '../../stores/messageDrafts';
import { useAnnounceTyping } from '../../hooks/messages/useTyping';
import { isWithinLimit } from '../../utils/text';
import { AskAssistantSheet } from '../assistant/AskAssistantSheet';
import { ComposerRow } from '../shared/ComposerRow';
import { ActionSheet, IconButton, Stack } from '../ui';
import { AttachmentStrip } from './AttachmentStrip';
import { VoiceNoteSheet } from './VoiceNoteSheet';

const PICK_LIMIT = 10;

interface MessageComposerProps {
  conversationId: string;
  /** Added to the saved draft when the composer opens. */
  draftAddition?: MessageDraft;
  onSend?(): void;
}

export function MessageComposer({ conversationId, draftAddition, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const draft = useMessageDraft(conversationId);
  const enqueueMessage = useSendMessage(conversationId);
  const noteSentText = useAssistantFollowUp(conversationId, draft);
  const announceTyping = useAnnounceTyping(conversationId);
  const pickMedia = usePickMedia();
  const [openSheet, setOpenSheet] = useState<'attach' | 'voice' | 'assistant' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { text, media } = draft.value;
  const hasContent = text.trim() !== '' || media.length > 0;
  const isTooLong = !isWithinLimit(text, LIMITS.messageLength);

  const applyAddition = useEffectEvent(() => {
    if (draftAddition) draft.update(mergeDrafts(draft.value, draftAddition));
  });
  useEffect(() => applyAddition(), []);

  function sendMessage(message: MessageDraft): void {
    enqueueMessage(message);
    onSend?.();
    noteSentText(message.text);
  }

  function changeText(value: string): void {
    if (value === '' && media.length === 0) return draft.clear();
    draft.update({ text: value });
    announceTyping();
  }

  function sendDraft(): void {
    sendMessage(draft.value);
    draft.clear();
  }

  async function attachMedia(options: PickOptions): Promise<void> {
    const files = await pickMedia(options);
    if (files.length > 0) draft.update({ media: [...media, ...files] });
  }

  return (
    <Stack gap="sm">
      <AttachmentStrip
        media={media}
        onRemove={(id) => draft.update({ media: media.filter((item) => item.id !== id) })}
      />
      <ComposerRow
        label={t('messages.placeholder')}
        value={text}
        limit={LIMITS.messageLength}
        onChangeText={changeText}
        leading={
          <IconButton
            icon="plus-circle"
            label={t('messages.attach')}
            color="primary"
            onPress={() => setOpenSheet('attach')}
          />
        }
      >
        {!hasContent && (
          <IconButton
            icon="feather"
            label={t('messages.askAssistant')}
            color="onPrimary"
            background="accent"
            onPress={() => setOpenSheet('assistant')}
          />
        )}
        <IconButton
          icon={hasContent ? 'send' : 'mic'}
          label={t(hasContent ? 'messages.send' : 'messages.recordVoiceNote')}
          color="onPrimary"
          background="primary"
          isDisabled={isTooLong}
          onPress={hasContent ? sendDraft : () => setOpenSheet('voice')}
        />
      </ComposerRow>
      <ActionSheet
        title={t('messages.attach')}
        isOpen={openSheet === 'attach'}
        onClose={closeSheet}
        actions={[
          {
            label: t('messages.chooseMedia'),
            icon: 'image',
            onPress: () => attachMedia({ source: 'library', kinds: ['photo', 'video'], limit: PICK_LIMIT }),
          },
          {
            label: t('messages.takePhoto'),
            icon: 'camera',
            onPress: () => attachMedia({ source: 'camera', kinds: ['photo'] }),
          },
          {
            label: t('messages.recordVideo'),
            icon: 'video',
            onPress: () => attachMedia({ source: 'camera', kinds: ['video'] }),
          },
        ]}
      />
      <VoiceNoteSheet
        conversationId={conversationId}
        isOpen={openSheet === 'voice'}
        onClose={closeSheet}
        onSend={(recording) => sendMessage({ text: '', media: [recording] })}
      />
      <AskAssistantSheet
        conversationId={conversationId}
        isOpen={openSheet === 'assistant'}
        onClose={closeSheet}
        onAsk={(question) => sendMessage({ text: question, media: [] })}
      />
    </Stack>
  );
}
