import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { CardLoader } from '../../components/cards/CardLoader';
import { EntryFields, buildEntryContent, type EntryForm } from '../../components/cards/EntryFields';
import { Avatar } from '../../components/people/Avatar';
import { PeoplePicker } from '../../components/people/PeoplePicker';
import { Button, CardSkeleton, ListGroup, ListRow, Screen } from '../../components/ui';
import { useRecipient, useSignCard, type EntryKind } from '../../hooks/cards/useCards';
import { useIsRecording, useSaveAfterRecording } from '../../hooks/media/activeRecording';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useDraft } from '../../hooks/useDraft';
import { useFeedback } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

interface SignerRowProps {
  recipientId: string;
  signerId: string;
  onChange(signerId: string): void;
}

/** Lets a guardian set `signerId` to a managed profile. Returns null for a user without one. */
function SignerRow({ recipientId, signerId, onChange }: SignerRowProps): ReactNode {
  const { t } = useTranslation();
  const { me, managedPeople, findPerson } = useDirectory();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const profiles = managedPeople.filter(({ id, isDeceased }) => id !== recipientId && !isDeceased);
  const signer = findPerson(signerId);
  if (!me || profiles.length === 0) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('cards.signedBy', { name: (signer ?? me).name })}
          subtitle={t('cards.signForHint')}
          leading={<Avatar person={signer} />}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <PeoplePicker
        title={t('cards.chooseSigner')}
        isSingleChoice
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        people={[me, ...profiles]}
        selectedIds={[signerId]}
        onChange={([id = signerId]) => onChange(id)}
      />
    </>
  );
}

function SignCardForm({ card, initialKind }: { card: Schemas['BirthdayCard']; initialKind: EntryKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRecipient(card.recipientPersonId);
  const { showToast } = useFeedback();
  const isRecording = useIsRecording();
  const signCard = useSignCard(card.id);
  const [kind, setKind] = useState(initialKind);
  const draft = useDraft<Omit<EntryForm, 'kind'> & { signerId: string }>(`cardEntry:${card.id}`, {
    text: '',
    signerId: useMembership().personId,
  });
  const form = { ...draft.value, kind };
  const content = buildEntryContent(form);

  function changeForm({ kind: newKind, ...changes }: Partial<EntryForm>): void {
    if (newKind) setKind(newKind);
    else draft.update(changes);
  }

  function addEntry(): void {
    if (!content) return;
    signCard(content, form.signerId);
    // A file of another kind stays in the draft, for a further entry.
    const hasOtherFile = [form.photo, form.voice, form.video].some((file) => file && file !== content.media);
    if (hasOtherFile) {
      draft.update({ text: '', [content.kind]: null });
      showToast(t('cards.otherFileKept'));
    } else {
      draft.clear();
    }
    navigation.goBack();
  }

  const addAfterRecording = useSaveAfterRecording(addEntry);

  return (
    <Screen
      title={t('cards.signTitle', { name })}
      footer={
        <Button
          label={t('cards.addEntry')}
          isDisabled={card.isPaused || (!content && !isRecording)}
          onPress={addAfterRecording}
        />
      }
    >
      <EntryFields card={card} form={form} onChange={changeForm} />
      <SignerRow
        recipientId={card.recipientPersonId}
        signerId={form.signerId}
        onChange={(signerId) => draft.update({ signerId })}
      />
    </Screen>
  );
}

export function SignCardScreen({ route }: ScreenProps<'SignCard'>): ReactNode {
  const { cardId, kind } = route.params;
  return (
    <CardLoader cardId={cardId} skeleton={<CardSkeleton cardCount={1} />}>
      {(card) => <SignCardForm card={card} initialKind={kind} />}
    </CardLoader>
  );
}
