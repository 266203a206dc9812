import type { FeatureModule } from '../feature';

export type SearchRoutes = {
  Search: undefined;
};

export const searchFeature: FeatureModule<SearchRoutes> = {
  screens: {},
};
