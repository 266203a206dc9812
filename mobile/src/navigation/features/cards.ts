import type { EntryKind } from '../../hooks/cards/useCards';
import { BirthdayCardScreen } from '../../screens/cards/BirthdayCardScreen';
import { EditCardEntryScreen } from '../../screens/cards/EditCardEntryScreen';
import { PersonCardsScreen } from '../../screens/cards/PersonCardsScreen';
import { SignCardScreen } from '../../screens/cards/SignCardScreen';
import type { FeatureModule } from '../feature';

export type CardRoutes = {
  BirthdayCard: { cardId: string };
  SignCard: { cardId: string; kind: EntryKind };
  EditCardEntry: { cardId: string; entryId: string };
  PersonCards: { personId: string };
};

export const cardFeature: FeatureModule<CardRoutes> = {
  screens: {
    BirthdayCard: BirthdayCardScreen,
    SignCard: SignCardScreen,
    EditCardEntry: EditCardEntryScreen,
    PersonCards: PersonCardsScreen,
  },
};
