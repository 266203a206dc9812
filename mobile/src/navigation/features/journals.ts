import type { Schemas } from '../../api/types';
import { AccessRequestsScreen } from '../../screens/accessGrants/AccessRequestsScreen';
import { JournalEditorScreen } from '../../screens/journals/JournalEditorScreen';
import { JournalReadersScreen } from '../../screens/journals/JournalReadersScreen';
import { JournalScreen } from '../../screens/journals/JournalScreen';
import { PersonJournalsScreen } from '../../screens/journals/PersonJournalsScreen';
import type { JournalTemplate } from '../../utils/journals';
import type { FeatureModule } from '../feature';

export type JournalRoutes = {
  Journal: { journalId: string };
  JournalEditor: { template: JournalTemplate; journal?: Schemas['Journal'] };
  JournalReaders: { journalId: string };
  PersonJournals: { personId: string };
  AccessRequests: undefined;
};

export const journalFeature: FeatureModule<JournalRoutes> = {
  screens: {
    Journal: JournalScreen,
    JournalEditor: JournalEditorScreen,
    JournalReaders: JournalReadersScreen,
    PersonJournals: PersonJournalsScreen,
    AccessRequests: AccessRequestsScreen,
  },
};
