import { WriteEffects } from '../../components/writes/WriteEffects';
import { UnsentWritesScreen } from '../../screens/writes/UnsentWritesScreen';
import type { FeatureModule } from '../feature';

export type WriteRoutes = {
  UnsentWrites: undefined;
};

export const writeFeature: FeatureModule<WriteRoutes> = {
  screens: { UnsentWrites: UnsentWritesScreen },
  Effects: WriteEffects,
};
