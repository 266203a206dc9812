import type { FeatureModule } from '../feature';

export type PersonRoutes = {
  PersonProfile: { personId: string };
  ManagedProfiles: undefined;
  AddRelative: { personId: string; relation: 'parent' | 'child' | 'partner' | 'sibling' };
};

export const personFeature: FeatureModule<PersonRoutes> = {
  screens: {},
};
