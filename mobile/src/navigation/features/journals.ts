import type { FeatureModule } from '../feature';

export type JournalRoutes = {
  Journal: { journalId: string };
  PersonJournals: { personId: string };
};

export const journalFeature: FeatureModule<JournalRoutes> = {
  screens: {},
};
