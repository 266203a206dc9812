import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCard, useLateEntries, type QueuedEntry } from '../../hooks/cards/useCards';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { getCalledName } from '../../shared/names.generated';
import { Button, Card, Notice, Text } from '../ui';
import { useFeedback } from '../../hooks/useFeedback';
import { EntryMedia } from './EntryContent';

/** An entry that reached the server after its card was delivered. */
function LateEntry({ entry, onDiscard }: { entry: QueuedEntry; onDiscard(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const accountId = useAccount().id;
  const { findPerson, members } = useDirectory();
  const recipient = findPerson(useCard(entry.request.path.cardId).data?.recipientPersonId);
  const addresseeIds = [recipient?.userId, ...(recipient?.guardianIds ?? [])];
  const addressee = members.find(({ userId }) => userId !== accountId && addresseeIds.includes(userId));
  const [file] = entry.files;

  function sendAsMessage(userId: string): void {
    navigation.navigate('Conversation', { userId, draftText: entry.summary, draftMedia: file });
    onDiscard();
  }

  async function confirmDiscard(): Promise<void> {
    const question = { title: t('cards.discardLateTitle'), confirmLabel: t('common.discard'), isDestructive: true };
    if (await confirm(question)) onDiscard();
  }

  return (
    <Card>
      <Notice tone="celebration" icon="clock" message={t('cards.lateEntry')} />
      {file && <EntryMedia media={file} />}
      {entry.summary !== '' && <Text selectable>{entry.summary}</Text>}
      {addressee?.userId && (
        <Button
          label={t('cards.sendAsMessage', { name: getCalledName(addressee) })}
          icon="send"
          onPress={() => addressee.userId && sendAsMessage(addressee.userId)}
        />
      )}
      <Button label={t('common.discard')} variant="dangerText" size="small" onPress={confirmDiscard} />
    </Card>
  );
}

export function LateEntries(): ReactNode {
  const { writeQueue } = useRuntime();
  return useLateEntries().map((entry) => (
    <LateEntry key={entry.id} entry={entry} onDiscard={() => void writeQueue.discard(entry)} />
  ));
}
