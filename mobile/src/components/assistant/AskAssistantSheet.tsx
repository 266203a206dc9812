import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useAssistantSuggestions } from '../../hooks/assistant/useAssistantSuggestions';
import { useIsTextLarge } from '../../theme';
import { isWithinLimit } from '../../utils/text';
import { AssistantAvatar } from '../messages/ConversationAvatar';
import { Button, ListGroup, ListRow, ListSkeleton, Row, Sheet, Text, TextField } from '../ui';

interface AskAssistantSheetProps {
  conversationId: string;
  isOpen: boolean;
  onClose(): void;
  /** Receives the message `text`, including the mention. */
  onAsk(text: string): void;
}

function Suggestions({
  conversationId,
  onChoose,
}: {
  conversationId: string;
  onChoose(text: string): void;
}): ReactNode {
  const { data, isLoading } = useAssistantSuggestions(conversationId);
  if (isLoading) return <ListSkeleton rowCount={3} />;
  return (
    <ListGroup>
      {data?.items.map((question) => (
        <ListRow key={question} title={question} onPress={() => onChoose(question)} />
      ))}
    </ListGroup>
  );
}

export function AskAssistantSheet({ conversationId, isOpen, onClose, onAsk }: AskAssistantSheetProps): ReactNode {
  const { t } = useTranslation();
  const [question, setQuestion] = useState('');
  const isTextLarge = useIsTextLarge();
  const canAsk = question.trim() !== '' && isWithinLimit(question, LIMITS.shortTextLength);

  function askQuestion(text: string): void {
    onAsk(`@Wren ${text.trim()}`);
    setQuestion('');
    onClose();
  }

  return (
    <Sheet title={t('messages.askAssistant')} isOpen={isOpen} onClose={onClose}>
      <Row gap="md">
        {!isTextLarge && <AssistantAvatar size={44} />}
        <Text variant="note">{t('messages.assistantIntro')}</Text>
      </Row>
      <Suggestions conversationId={conversationId} onChoose={askQuestion} />
      <TextField
        label={t('messages.ownQuestion')}
        value={question}
        limit={LIMITS.shortTextLength}
        returnKeyType="send"
        onChangeText={setQuestion}
        onSubmitEditing={() => canAsk && askQuestion(question)}
      />
      <Button label={t('messages.ask')} icon="feather" isDisabled={!canAsk} onPress={() => askQuestion(question)} />
      <Text variant="caption" color="textMuted" align="center">
        {t('messages.assistantPrivacy')}
      </Text>
    </Sheet>
  );
}
