import { GedcomImportScreen } from '../../screens/gedcom/GedcomImportScreen';
import type { FeatureModule } from '../feature';

export type GedcomRoutes = {
  GedcomImport: undefined;
};

export const gedcomFeature: FeatureModule<GedcomRoutes> = {
  screens: { GedcomImport: GedcomImportScreen },
};
