import type { ReactNode } from 'react';
import { Logo, Screen } from '../../components/ui';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen header={null}>
      <Logo />
    </Screen>
  );
}
