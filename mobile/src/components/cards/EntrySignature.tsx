import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDeleteCardEntry } from '../../hooks/cards/useCards';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useAccount } from '../../hooks/useSession';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatRelation } from '../../utils/relations';
import { getFirstName } from '../../utils/text';
import { Avatar } from '../people/Avatar';
import { ActionSheet, Icon, Row, Stack, Text, Touchable, useFeedback } from '../ui';

interface EntrySignatureProps {
  cardId: string;
  entry: Schemas['CardEntry'];
  avatarSize: number;
}

/** Who signed. A tap offers what the user may do with the entry. */
export function EntrySignature({ cardId, entry, avatarSize }: EntrySignatureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { confirm, showError } = useFeedback();
  const deletion = useDeleteCardEntry();
  const author = useDirectory().findPerson(entry.authorPersonId);
  const isAssistant = entry.kind === 'assistant';
  const canReport = useAccount().id !== entry.authorUserId && !isAssistant;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const signer = isAssistant
    ? { name: t('cards.assistantName'), role: t('cards.assistant') }
    : entry.guestName
      ? { name: entry.guestName, role: t('cards.guest') }
      : {
          name: getFirstName(author?.name ?? t('common.someone')),
          role: author ? formatRelation(t, author.relation) : '',
        };

  async function confirmRemoval(): Promise<void> {
    const summary = t('cards.removeEntry');
    const question = { title: t('cards.removeTitle'), message: t('cards.removeMessage'), confirmLabel: summary };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    await deletion.submit({ path: { cardEntryId: entry.id } }, { summary }).catch(showError);
  }

  const signature = (
    <>
      {isAssistant ? (
        <View style={[styles.assistantAvatar, { width: avatarSize, height: avatarSize }]}>
          <Icon name="feather" size={avatarSize / 2} color="onPrimary" />
        </View>
      ) : (
        <Avatar person={author ?? signer} size={avatarSize} />
      )}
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
          canReport && {
            label: t('posts.report'),
            icon: 'flag',
            onPress: () => navigation.navigate('Report', { type: 'cardEntry', id: entry.id }),
          },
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

const useStyles = createThemedStyles(({ colors }) => ({
  signature: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  assistantAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
