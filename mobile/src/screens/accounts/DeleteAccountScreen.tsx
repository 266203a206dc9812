import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, ErrorNotice, ListGroup, ListRow, Screen } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/accounts/useCredentials';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const deleteAccount = useDeleteAccount();
  const [isConfirmingIdentity, setIsConfirmingIdentity] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const question = { title: t('accounts.deletion.confirmTitle'), message: t('accounts.deletion.confirmMessage') };
    if (await confirm({ ...question, confirmLabel: t('accounts.deletion.submit'), isDestructive: true }))
      deleteAccount.mutate();
  }

  return (
    <Screen
      title={t('accounts.deletion.title')}
      footer={
        <Button
          label={t('accounts.deletion.submit')}
          variant="danger"
          isLoading={deleteAccount.isPending}
          onPress={() => setIsConfirmingIdentity(true)}
        />
      }
    >
      <FormIntro
        icon="alert-triangle"
        tone="danger"
        title={t('accounts.deletion.heading')}
        message={t('accounts.deletion.intro')}
      />
      <ListGroup>
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('accounts.deletion.deleted')}
          subtitle={t('accounts.deletion.deletedDetail')}
        />
        <ListRow icon="users" title={t('accounts.deletion.kept')} subtitle={t('accounts.deletion.keptDetail')} />
        <ListRow
          icon="star"
          tone="celebration"
          title={t('accounts.deletion.subscription')}
          subtitle={t('accounts.deletion.subscriptionDetail')}
        />
      </ListGroup>
      <Button
        label={t('accounts.deletion.archiveFirst')}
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
