import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CardLoader } from '../../components/cards/CardLoader';
import { EntryFields, buildEntryContent, type EntryForm } from '../../components/cards/EntryFields';
import { Button, CardSkeleton, ErrorNotice, Screen } from '../../components/ui';
import { useUpdateCardEntry } from '../../hooks/cards/useCards';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

function buildEntryForm(entry: Schemas['CardEntry'] | undefined): EntryForm {
  if (!entry?.media || entry.kind === 'assistant') return { kind: 'text', text: entry?.text ?? '' };
  return { kind: entry.kind, text: entry.text, [entry.kind]: entry.media };
}

function EntryEditor({ card, entryId }: { card: Schemas['BirthdayCard']; entryId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateCardEntry();
  const [initialForm] = useState(() => buildEntryForm(card.entries.find(({ id }) => id === entryId)));
  const [form, setForm] = useState(initialForm);
  const allowLeaving = useDiscardGuard(form !== initialForm);
  const content = buildEntryContent(form);

  function saveEntry(): void {
    if (!content) return;
    const { kind, text, media } = content;
    const request = { path: { cardEntryId: entryId }, body: { kind, text, mediaId: media?.id } };
    update.submit(request, { summary: text, media: [media] }).then(
      () => {
        allowLeaving();
        navigation.goBack();
      },
      () => undefined,
    );
  }

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button label={t('common.save')} isLoading={update.isPending} isDisabled={!content} onPress={saveEntry} />
    </>
  );
  return (
    <Screen title={t('cards.editEntry')} footer={footer}>
      <EntryFields card={card} form={form} onChange={(changes) => setForm((current) => ({ ...current, ...changes }))} />
    </Screen>
  );
}

export function EditCardEntryScreen({ route }: ScreenProps<'EditCardEntry'>): ReactNode {
  const { cardId, entryId } = route.params;
  return (
    <CardLoader cardId={cardId} skeleton={<CardSkeleton cardCount={1} />}>
      {(card) => <EntryEditor card={card} entryId={entryId} />}
    </CardLoader>
  );
}
