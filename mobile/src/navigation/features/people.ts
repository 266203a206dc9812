import { AddRelativeScreen } from '../../screens/people/AddRelativeScreen';
import { EditPersonScreen } from '../../screens/people/EditPersonScreen';
import { ManagedProfilesScreen } from '../../screens/people/ManagedProfilesScreen';
import { MergePeopleScreen } from '../../screens/people/MergePeopleScreen';
import { NewProfileScreen } from '../../screens/people/NewProfileScreen';
import { PersonProfileScreen } from '../../screens/people/PersonProfileScreen';
import { ReportDeathScreen } from '../../screens/people/ReportDeathScreen';
import type { FeatureModule } from '../feature';

export type PersonRoutes = {
  PersonProfile: { personId: string };
  EditPerson: { personId: string };
  NewProfile: { kind: 'child' | 'pet' | 'memorial' };
  ManagedProfiles: undefined;
  AddRelative: { personId: string; relation: 'parent' | 'child' | 'partner' | 'sibling' };
  MergePeople: { personId: string };
  ReportDeath: { personId: string };
};

export const personFeature: FeatureModule<PersonRoutes> = {
  screens: {
    PersonProfile: PersonProfileScreen,
    EditPerson: EditPersonScreen,
    NewProfile: NewProfileScreen,
    ManagedProfiles: ManagedProfilesScreen,
    AddRelative: AddRelativeScreen,
    MergePeople: MergePeopleScreen,
    ReportDeath: ReportDeathScreen,
  },
};
