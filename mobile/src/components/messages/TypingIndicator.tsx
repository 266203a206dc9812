import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTypingPersonIds } from '../../hooks/messages/useTyping';
import { useDirectory } from '../../hooks/people/useDirectory';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/text';
import { Text } from '../ui';

export function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const personIds = useTypingPersonIds(conversationId);
  if (personIds.length === 0) return null;
  const name = getFirstName(findPerson(personIds[0])?.name ?? t('common.someone'));
  return (
    <Text variant="caption" color="textMuted" style={{ paddingHorizontal: spacing.page, paddingBottom: spacing.sm }}>
      {t('messages.typing', { name, count: personIds.length })}
    </Text>
  );
}
