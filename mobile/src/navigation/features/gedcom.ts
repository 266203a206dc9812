import { GedcomImportScreen } from '../../screens/gedcom/GedcomImportScreen';
import { GedcomUndoScreen } from '../../screens/gedcom/GedcomUndoScreen';
import type { FeatureModule } from '../feature';

export type GedcomRoutes = {
  GedcomImport: undefined;
  GedcomUndo: { gedcomImportId: string };
};

export const gedcomFeature: FeatureModule<GedcomRoutes> = {
  screens: { GedcomImport: GedcomImportScreen, GedcomUndo: GedcomUndoScreen },
};
