import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmIdentitySheet } from '../../components/accounts/ConfirmIdentitySheet';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import { Button, HeroCard, ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { OpenVault } from '../../components/vault/OpenVault';
import { Safe } from '../../components/vault/Safe';
import { useAccount } from '../../hooks/useSession';
import { useVaultLock } from '../../hooks/vault/useVaultLock';

const SECURITY_NOTES = [
  { name: 'private', icon: 'eye-off' },
  { name: 'key', icon: 'key' },
  { name: 'offline', icon: 'smartphone' },
] as const;

export function VaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPremium, hasVaultItems } = useAccount();
  const { state, requestUnlock, handleIdentityConfirmed, lock } = useVaultLock();
  if (state === 'unlocked') return <OpenVault onLock={lock} />;

  return (
    <Screen
      title={t('vault.title')}
      footer={
        (isPremium || hasVaultItems) && (
          <Button
            label={t(isPremium ? 'vault.unlock' : 'vault.unlockEarlier')}
            icon="unlock"
            variant={isPremium ? 'primary' : 'outline'}
            isLoading={state === 'checking'}
            onPress={requestUnlock}
          />
        )
      }
    >
      {isPremium ? (
        <HeroCard gradient={['celebrationTint', 'surface']} style={{ alignItems: 'center' }}>
          <Safe />
          <Text variant="heading" align="center">
            {t('vault.lockedTitle')}
          </Text>
          <Text color="textMuted" align="center">
            {t('vault.lockedMessage')}
          </Text>
        </HeroCard>
      ) : (
        <PremiumPrompt benefit="vault" />
      )}
      <ListGroup>
        {SECURITY_NOTES.map(({ name, icon }) => (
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
