import type { Schemas } from '../../api/types';
import { JournalEditorScreen } from '../../screens/journals/JournalEditorScreen';
import { JournalScreen } from '../../screens/journals/JournalScreen';
import { PersonJournalsScreen } from '../../screens/journals/PersonJournalsScreen';
import type { JournalTemplate } from '../../utils/journals';
import type { FeatureModule } from '../feature';

export type JournalRoutes = {
  Journal: { journalId: string };
  JournalEditor: { template: JournalTemplate; journal?: Schemas['Journal'] };
  PersonJournals: { personId: string };
};

export const journalFeature: FeatureModule<JournalRoutes> = {
  screens: { Journal: JournalScreen, JournalEditor: JournalEditorScreen, PersonJournals: PersonJournalsScreen },
};
