import { VaultScreen } from '../../screens/vault/VaultScreen';
import type { FeatureModule } from '../feature';

export type VaultRoutes = {
  Vault: undefined;
};

export const vaultFeature: FeatureModule<VaultRoutes> = {
  screens: { Vault: VaultScreen },
};
