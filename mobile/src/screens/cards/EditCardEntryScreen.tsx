import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CardLoader } from '../../components/cards/CardLoader';
import { EntryFields, buildEntryContent, type EntryForm } from '../../components/cards/EntryFields';
import { Button, CardSkeleton, ErrorNotice, GoneState, Screen } from '../../components/ui';
import { useEditCardEntry, type EntryBody, type EntryContent } from '../../hooks/cards/useCards';
import { useIsRecording, useSaveAfterRecording } from '../../hooks/media/activeRecording';
import { useDraft } from '../../hooks/useDraft';
import { useServerId } from '../../hooks/writes/useUnsentWrites';
import type { ScreenProps } from '../../navigation/routes';

type CardEntry = Schemas['CardEntry'];

/** `openedEntry` is the entry as the draft started, so that saving a restored draft sends only its own changes. */
type EntryDraft = EntryForm & { openedEntry: CardEntry };

function buildEntryDraft(entry: CardEntry): EntryDraft {
  if (!entry.media || entry.kind === 'assistant') return { kind: 'text', text: entry.text, openedEntry: entry };
  return { kind: entry.kind, text: entry.text, [entry.kind]: entry.media, openedEntry: entry };
}

function buildBody({ kind, text, media }: CardEntry | EntryContent): EntryBody {
  return { kind, text, mediaId: media?.id ?? null };
}

function EntryEditor({ card, entry }: { card: Schemas['BirthdayCard']; entry: CardEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRecording = useIsRecording();
  const [initialDraft] = useState(() => buildEntryDraft(entry));
  const draft = useDraft(`cardEntryEdit:${entry.id}`, initialDraft);
  const update = useEditCardEntry(entry.id, buildBody(draft.value.openedEntry));
  const content = buildEntryContent(draft.value);

  const saveEntry = useSaveAfterRecording(() => {
    if (!content) return;
    update.save(buildBody(content), { summary: content.text, media: [content.media] }).then(
      () => {
        draft.clear();
        navigation.goBack();
      },
      () => undefined,
    );
  });

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        isDisabled={!content && !isRecording}
        onPress={saveEntry}
      />
    </>
  );
  return (
    <Screen title={t('cards.editEntry')} footer={footer}>
      <EntryFields card={card} form={draft.value} onChange={draft.update} />
    </Screen>
  );
}

export function EditCardEntryScreen({ route }: ScreenProps<'EditCardEntry'>): ReactNode {
  const { cardId } = route.params;
  const entryId = useServerId(route.params.entryId);
  return (
    <CardLoader cardId={cardId} skeleton={<CardSkeleton cardCount={1} />}>
      {(card) => {
        const entry = card.entries.find(({ id }) => id === entryId);
        return entry ? (
          <EntryEditor card={card} entry={entry} />
        ) : (
          <Screen>
            <GoneState />
          </Screen>
        );
      }}
    </CardLoader>
  );
}
