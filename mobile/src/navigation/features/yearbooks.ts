import { YearbookScreen } from '../../screens/yearbooks/YearbookScreen';
import { YearbooksScreen } from '../../screens/yearbooks/YearbooksScreen';
import type { FeatureModule } from '../feature';

export type YearbookRoutes = {
  Yearbooks: undefined;
  Yearbook: { year: number };
};

export const yearbookFeature: FeatureModule<YearbookRoutes> = {
  screens: { Yearbooks: YearbooksScreen, Yearbook: YearbookScreen },
};
