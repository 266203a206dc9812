import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Schemas } from '../../api/types';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useDeleteVaultItem, useRenameVaultItem, useVaultDownload } from '../../hooks/vault/useVault';
import { formatDate } from '../../utils/dates';
import { ActionSheet, Button, IconButton, ListGroup, ListRow, Sheet } from '../ui';
import { VaultPhoto } from './VaultPhoto';
import { VaultTitleForm } from './VaultTitleForm';

export function VaultItemRow({ item }: { item: Schemas['VaultItem'] }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const download = useVaultDownload()(item);
  const renaming = useRenameVaultItem();
  const deletion = useDeleteVaultItem();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'photo' | null>(null);
  const [isDownloading, setIsDownloading] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);
  const path = { vaultItemId: item.id };
  const isPhoto = item.mimeType.startsWith('image/');

  async function shareFile(): Promise<void> {
    setIsDownloading(true);
    await sharing.shareDownload(download).catch(showError);
    setIsDownloading(false);
  }

  async function deleteItem(): Promise<void> {
    await runConfirmed(
      {
        title: t('vault.deleteTitle', { title: item.title }),
        message: t('vault.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      () => deletion.mutateAsync({ path }),
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={item.title}
          subtitle={t('vault.addedOn', { date: formatDate(new Date(item.createdAt)) })}
          icon={isPhoto ? 'image' : 'file-text'}
          tone={isPhoto ? 'accent' : 'primary'}
          trailing={isDownloading ? <ActivityIndicator aria-label={t('common.loading')} /> : null}
          action={
            <IconButton
              icon="more-horizontal"
              label={t('vault.options', { title: item.title })}
              color="textMuted"
              onPress={() => setOpenSheet('menu')}
            />
          }
          onPress={isPhoto ? () => setOpenSheet('photo') : shareFile}
        />
      </ListGroup>
      <ActionSheet
        title={item.title}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          { label: t('vault.share'), description: t('vault.shareHint'), icon: 'share', onPress: shareFile },
          { label: t('vault.rename'), icon: 'edit-2', onPress: () => setOpenSheet('rename') },
          { label: t('common.delete'), icon: 'trash-2', tone: 'danger', onPress: deleteItem },
        ]}
      />
      <Sheet title={t('vault.rename')} isOpen={openSheet === 'rename'} onClose={closeSheet}>
        <VaultTitleForm
          initialTitle={item.title}
          submitLabel={t('common.save')}
          mutation={renaming}
          onSubmit={(title) => renaming.mutate({ path, body: { title } }, { onSuccess: closeSheet })}
        />
      </Sheet>
      <Sheet title={item.title} isOpen={openSheet === 'photo'} onClose={closeSheet}>
        <VaultPhoto download={download} title={item.title} />
        <Button
          label={t('vault.share')}
          icon="share"
          variant="secondary"
          isLoading={isDownloading}
          onPress={shareFile}
        />
      </Sheet>
    </>
  );
}
