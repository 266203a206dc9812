import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, ListGroup, ListRow, Screen } from '../../components/ui';
import { OpenVault } from '../../components/vault/OpenVault';
import { useAccount } from '../../hooks/useSession';
import { useVaultLock } from '../../hooks/vault/useVaultLock';

const FACTS = [
  { name: 'private', icon: 'eye-off' },
  { name: 'key', icon: 'key' },
  { name: 'offline', icon: 'smartphone' },
] as const;

export function VaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const { state, requestUnlock, handleIdentityConfirmed, lock } = useVaultLock();
  if (state === 'unlocked') return <OpenVault onLock={lock} />;

  return (
    <Screen
      title={t('vault.title')}
      footer={
        <Button
          label={t('vault.unlock')}
          icon="unlock"
          variant={isPremium ? 'primary' : 'outline'}
          isLoading={state === 'checking'}
          onPress={requestUnlock}
        />
      }
    >
      {isPremium ? (
        <FormIntro icon="lock" tone="celebration" title={t('vault.lockedTitle')} message={t('vault.lockedMessage')} />
      ) : (
        <PremiumPrompt benefit="vault" />
      )}
      <ListGroup>
        {FACTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`vault.facts.${name}.title`)}
            subtitle={t(`vault.facts.${name}.text`)}
          />
        ))}
      </ListGroup>
      <ConfirmIdentitySheet isOpen={state === 'askingIdentity'} onClose={lock} onConfirmed={handleIdentityConfirmed} />
    </Screen>
  );
}
