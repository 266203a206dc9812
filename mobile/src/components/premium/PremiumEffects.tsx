import type { ReactNode } from 'react';
import { usePurchaseRecovery } from '../../hooks/premium/usePremium';

export function PremiumEffects(): ReactNode {
  usePurchaseRecovery();
  return null;
}
