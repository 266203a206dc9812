import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTypingPersonIds } from '../../hooks/messages/useTyping';
import { useShortNames } from '../../hooks/people/useShortNames';
import { spacing } from '../../theme';
import { Text } from '../ui';

export function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const formatNames = useShortNames();
  const personIds = useTypingPersonIds(conversationId);
  if (personIds.length === 0) return null;
  const name = formatNames(...personIds.slice(0, 1));
  return (
    <Text variant="caption" color="textMuted" style={{ paddingHorizontal: spacing.page, paddingBottom: spacing.sm }}>
      {t('messages.typing', { name, count: personIds.length })}
    </Text>
  );
}
