import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useThankSigners } from '../../hooks/cards/useCards';
import { useDraft } from '../../hooks/useDraft';
import { useFeedback } from '../../hooks/useFeedback';
import { isWithinLimit } from '../../utils/text';
import { Button, ErrorNotice, Sheet, TextField } from '../ui';

export function ThanksSheet({
  cardId,
  isOpen,
  onClose,
}: {
  cardId: string;
  isOpen: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const thanks = useThankSigners();
  const draft = useDraft<{ text: string }>(`cardThanks:${cardId}`, { text: t('cards.thanksSuggestion') });
  const { text } = draft.value;

  function sendThanks(): void {
    thanks.submit({ path: { cardId }, body: { text } }, { summary: text }).then(
      ({ status }) => {
        onClose();
        draft.clear();
        if (status === 'sent') showToast(t('cards.thanksSent'));
      },
      () => undefined,
    );
  }

  return (
    <Sheet title={t('cards.sayThanks')} isOpen={isOpen} onClose={onClose}>
      <TextField
        label={t('cards.thanksLabel')}
        multiline
        limit={LIMITS.cardEntryLength}
        value={text}
        onChangeText={(value) => draft.update({ text: value })}
      />
      <ErrorNotice error={thanks.error} />
      <Button
        label={t('cards.sendThanks')}
        icon="heart"
        isLoading={thanks.isPending}
        isDisabled={!isWithinLimit(text, LIMITS.cardEntryLength)}
        onPress={sendThanks}
      />
    </Sheet>
  );
}
