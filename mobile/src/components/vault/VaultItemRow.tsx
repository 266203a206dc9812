import { Image } from 'expo-image';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import type { Schemas } from '../../api/types';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useServices } from '../../hooks/useRuntime';
import { useDeleteVaultItem, useRenameVaultItem, useVaultDownload } from '../../hooks/vault/useVault';
import { formatDate } from '../../utils/dates';
import { ActionSheet, Button, IconButton, ListGroup, ListRow, Sheet, useFeedback } from '../ui';
import { VaultTitleForm } from './VaultTitleForm';

const BYTES_PER_KILOBYTE = 1000;
const VIEWER_HEIGHT_SHARE = 0.62;

function formatSize(t: TFunction, bytes: number): string {
  const kilobytes = Math.ceil(bytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return t('vault.kilobytes', { size: kilobytes });
  return t('vault.megabytes', { size: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
}

export function VaultItemRow({ item }: { item: Schemas['VaultItem'] }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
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
          subtitle={t('vault.details', { size: formatSize(t, item.bytes), date: formatDate(new Date(item.createdAt)) })}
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
        <Image
          source={{ uri: download.url, headers: download.headers }}
          cachePolicy="none"
          contentFit="contain"
          accessibilityLabel={item.title}
          style={{ height: height * VIEWER_HEIGHT_SHARE }}
          onError={showError}
        />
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
