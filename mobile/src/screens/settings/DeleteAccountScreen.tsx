import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, ErrorNotice, ListGroup, ListRow, Screen, useFeedback } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/accounts/useCredentials';
import type { ScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const deleteAccount = useDeleteAccount();
  const [isConfirmingIdentity, setIsConfirmingIdentity] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const question = { title: t('settings.deletion.confirmTitle'), message: t('settings.deletion.confirmMessage') };
    if (await confirm({ ...question, confirmLabel: t('settings.deletion.submit'), isDestructive: true }))
      deleteAccount.mutate();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          label={t('settings.deletion.submit')}
          variant="danger"
          isLoading={deleteAccount.isPending}
          onPress={() => setIsConfirmingIdentity(true)}
        />
      }
    >
      <FormIntro
        icon="alert-triangle"
        tone="danger"
        title={t('settings.deletion.heading')}
        message={t('settings.deletion.intro')}
      />
      <ListGroup>
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('settings.deletion.deleted')}
          subtitle={t('settings.deletion.deletedDetail')}
        />
        <ListRow icon="users" title={t('settings.deletion.kept')} subtitle={t('settings.deletion.keptDetail')} />
        <ListRow
          icon="star"
          tone="celebration"
          title={t('settings.deletion.subscription')}
          subtitle={t('settings.deletion.subscriptionDetail')}
        />
      </ListGroup>
      <Button
        label={t('settings.deletion.archiveFirst')}
        icon="archive"
        variant="outline"
        onPress={() => navigation.navigate('Archive')}
      />
      <ErrorNotice error={deleteAccount.error} />
      <ConfirmIdentitySheet
        isOpen={isConfirmingIdentity}
        onClose={() => setIsConfirmingIdentity(false)}
        onConfirmed={confirmDeletion}
      />
    </Screen>
  );
}
