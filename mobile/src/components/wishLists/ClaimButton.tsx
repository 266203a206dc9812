import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFeedback } from '../../hooks/useFeedback';
import { useClaim, type GiftType } from '../../hooks/wishLists/useClaims';
import { playHaptic } from '../../utils/haptics';
import { Button, Tag } from '../ui';

interface ClaimButtonProps {
  type: GiftType;
  gift: { id: string; title: string };
  claim: Schemas['Claim'];
}

export function ClaimButton({ type, gift: { id, title }, claim }: ClaimButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirm, showError } = useFeedback();
  const { setClaimed, isPending } = useClaim(type, id);
  const isMine = claim === 'mine';

  async function toggleClaim(): Promise<void> {
    const question = {
      title: t('wishLists.releaseTitle', { title }),
      message: t('wishLists.releaseMessage'),
      confirmLabel: t('wishLists.release'),
      cancelLabel: t('wishLists.keepClaim'),
    };
    if (isMine && !(await confirm(question))) return;
    await setClaimed(!isMine).then(() => playHaptic('tap'), showError);
  }

  if (claim === 'taken') return <Tag tone="success" label={t('wishLists.taken')} />;
  return (
    <Button
      label={t(isMine ? 'wishLists.yours' : 'wishLists.claim')}
      accessibilityLabel={t(isMine ? 'wishLists.yoursLabel' : 'wishLists.claimLabel', { title })}
      icon={isMine ? 'check' : undefined}
      variant={isMine ? 'primary' : 'secondary'}
      size="small"
      isLoading={isPending}
      onPress={toggleClaim}
    />
  );
}
