import { SearchScreen } from '../../screens/search/SearchScreen';
import type { FeatureModule } from '../feature';

export type SearchRoutes = {
  Search: undefined;
};

export const searchFeature: FeatureModule<SearchRoutes> = {
  screens: { Search: SearchScreen },
};
