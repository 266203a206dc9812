import { FamilySettingsScreen } from '../../screens/families/FamilySettingsScreen';
import { NewFamilyScreen } from '../../screens/families/NewFamilyScreen';
import type { FeatureModule } from '../feature';

export type FamilyRoutes = {
  NewFamily: undefined;
  FamilySettings: undefined;
};

export const familyFeature: FeatureModule<FamilyRoutes> = {
  screens: { NewFamily: NewFamilyScreen, FamilySettings: FamilySettingsScreen },
};
