import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { useAccount } from '../../hooks/useSession';
import { useVaultItems } from '../../hooks/vault/useVault';
import { CardListSkeleton, EmptyState, FloatingButton, HeaderAction, Notice, PagedList, Screen } from '../ui';
import { AddToVault } from './AddToVault';
import { VaultItemRow } from './VaultItemRow';

export function OpenVault({ onLock }: { onLock(): void }): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const items = useVaultItems();
  const [isAdding, setIsAdding] = useState(false);
  const hasItems = Boolean(items.data?.length);
  const addAction = { label: t('vault.add'), onPress: () => setIsAdding(true) };

  const hasUnlockExpired = getErrorCode(items.error) === 'IDENTITY_CONFIRMATION_REQUIRED';
  const handleExpiry = useEffectEvent(onLock);
  useEffect(() => {
    if (hasUnlockExpired) handleExpiry();
  }, [hasUnlockExpired]);

  return (
    <Screen
      title={t('vault.title')}
      layout="fixed"
      headerRight={<HeaderAction label={t('vault.lock')} onPress={onLock} />}
      floatingButton={
        isPremium && hasItems && <FloatingButton icon="plus" shortLabel={t('common.add')} {...addAction} />
      }
    >
      <PagedList
        query={items}
        skeleton={<CardListSkeleton />}
        items={items.data}
        renderItem={({ item }) => <VaultItemRow key={item.id} item={item} />}
        header={
          isPremium ? (
            hasItems && <Notice icon="unlock" message={t('vault.unlockedNotice')} />
          ) : (
            <Notice tone="celebration" icon="star" message={t('vault.readOnly')} />
          )
        }
        empty={
          <EmptyState
            icon="lock"
            backIcon="file-text"
            title={t('vault.emptyTitle')}
            message={t('vault.emptyMessage')}
            action={isPremium ? { ...addAction, label: t('vault.emptyAction') } : undefined}
          />
        }
      />
      <AddToVault isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
