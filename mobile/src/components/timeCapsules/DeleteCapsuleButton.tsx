import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDeleteTimeCapsule } from '../../hooks/timeCapsules/useTimeCapsules';
import { useAccount } from '../../hooks/useSession';
import { Button, useFeedback } from '../ui';

/** Shown to the author only. */
export function DeleteCapsuleButton({ capsule }: { capsule: Schemas['TimeCapsule'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const deletion = useDeleteTimeCapsule();
  if (useAccount().id !== capsule.ownerId) return null;

  async function deleteCapsule(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timeCapsules.deleteTitle'),
      message: t('timeCapsules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(
      { path: { timeCapsuleId: capsule.id } },
      { onSuccess: () => navigation.goBack(), onError: showError },
    );
  }

  return (
    <Button
      label={t('timeCapsules.delete')}
      variant="dangerText"
      isLoading={deletion.isPending}
      onPress={deleteCapsule}
    />
  );
}
