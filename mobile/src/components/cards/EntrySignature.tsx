import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDeleteCardEntry, useRecipient } from '../../hooks/cards/useCards';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount } from '../../hooks/useSession';
import { sizes, spacing } from '../../theme';
import { formatRelation } from '../../utils/relations';
import { AssistantAvatar } from '../messages/ConversationAvatar';
import { Avatar } from '../people/Avatar';
import { ActionSheet, Icon, Row, Stack, Text, Touchable } from '../ui';

interface EntrySignatureProps {
  cardId: string;
  entry: Schemas['CardEntry'];
  avatarSize: number;
}

/** Renders the signer of `entry`. Pressing it opens the actions that the user is permitted. */
export function EntrySignature({ cardId, entry, avatarSize }: EntrySignatureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('cardEntry', entry.id);
  const deletion = useDeleteCardEntry();
  const { recipient: author, name: authorName } = useRecipient(entry.authorPersonId ?? '');
  const isAssistant = entry.kind === 'assistant';
  const canReport = useAccount().id !== entry.authorUserId && !isAssistant;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const signer = isAssistant
    ? { name: t('messages.assistantName'), role: t('cards.assistant') }
    : entry.guestName
      ? { name: entry.guestName, role: t('cards.guest') }
      : {
          name: entry.signerName ?? authorName,
          role: author ? formatRelation(t, author.relation) : '',
        };

  function confirmRemoval(): Promise<void> {
    const summary = t('cards.removeEntry');
    const question = { title: t('cards.removeTitle'), message: t('cards.removeMessage'), confirmLabel: summary };
    return runConfirmed(question, () => deletion.submit({ path: { cardEntryId: entry.id } }, { summary }));
  }

  const signature = (
    <>
      {isAssistant ? <AssistantAvatar size={avatarSize} /> : <Avatar person={author ?? signer} size={avatarSize} />}
      <Stack gap="none" grow>
        <Text variant="label" numberOfLines={2}>
          {signer.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {signer.role}
        </Text>
      </Stack>
    </>
  );
  if (isAssistant || !(entry.canDelete || canReport)) return <Row style={styles.signature}>{signature}</Row>;

  return (
    <>
      <Touchable
        label={t('cards.entryOptions', { name: signer.name })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.signature}
      >
        {signature}
        <Icon name="more-horizontal" size={18} color="textMuted" />
      </Touchable>
      <ActionSheet
        title={t('cards.entryFrom', { name: signer.name })}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          entry.canEdit && {
            label: t('common.edit'),
            icon: 'edit-2',
            onPress: () => navigation.navigate('EditCardEntry', { cardId, entryId: entry.id }),
          },
          canReport && reportAction,
          entry.canDelete && {
            label: t('cards.removeEntry'),
            icon: 'trash-2',
            tone: 'danger',
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  signature: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
