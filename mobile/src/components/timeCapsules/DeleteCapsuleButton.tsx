import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../ui';

/** Renders only if the user owns `capsule`. */
export function DeleteCapsuleButton({ capsule }: { capsule: Schemas['TimeCapsule'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const deletion = useWrite('deleteTimeCapsule');
  if (useAccount().id !== capsule.ownerId) return null;

  async function deleteCapsule(): Promise<void> {
    const question = {
      title: t('timeCapsules.deleteTitle'),
      message: t('timeCapsules.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    await runConfirmed(question, () =>
      deletion
        .submit({ path: { timeCapsuleId: capsule.id } }, { summary: capsule.title })
        .then(() => navigation.goBack()),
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
