import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { useFeedback } from '../../hooks/useFeedback';
import { isWithinLimit } from '../../utils/text';
import { Button, ErrorNotice, Sheet, TextField } from '../ui';

interface ThanksSheetProps {
  giftTitle: string;
  isOpen: boolean;
  onClose(): void;
  onSend(message: string): Promise<unknown>;
}

/** Stays mounted while `isOpen` is false, to retain the typed message. */
export function ThanksSheet({ giftTitle, isOpen, onClose, onSend }: ThanksSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [message, setMessage] = useState('');
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function sendMessage(): Promise<void> {
    setIsSending(true);
    await onSend(message).then(() => {
      onClose();
      showToast(t('wishLists.thanksSent'));
    }, setError);
    setIsSending(false);
  }

  return (
    <Sheet title={t('wishLists.thanksTitle', { title: giftTitle })} isOpen={isOpen} onClose={onClose}>
      <TextField
        label={t('wishLists.thanksMessage')}
        placeholder={t('wishLists.thanksPlaceholder')}
        hint={t('wishLists.thanksHint')}
        multiline
        limit={LIMITS.noteLength}
        value={message}
        onChangeText={setMessage}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('wishLists.sendThanksNow')}
        icon="heart"
        isLoading={isSending}
        isDisabled={!isWithinLimit(message, LIMITS.noteLength)}
        onPress={sendMessage}
      />
    </Sheet>
  );
}
