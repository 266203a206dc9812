import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalList } from '../../components/journals/JournalList';
import { NewJournalButton } from '../../components/journals/NewJournalButton';
import { Screen } from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';

export function PersonJournalsScreen({ route }: ScreenProps<'PersonJournals'>): ReactNode {
  const { t } = useTranslation();
  const { personId } = route.params;
  const isOwn = personId === useMembership().personId;
  const owner = useDirectory().findPerson(personId);
  const ownerTitle = owner ? t('journals.journalsOf', { name: getCalledName(owner) }) : t('stories.tabs.journals');
  return (
    <Screen
      layout="fixed"
      title={isOwn ? t('journals.ownJournals') : ownerTitle}
      floatingButton={isOwn && <NewJournalButton />}
    >
      <JournalList ownerPersonId={personId} />
    </Screen>
  );
}
