import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalList } from '../../components/journals/JournalList';
import { NewJournalButton } from '../../components/journals/NewJournalButton';
import { Screen } from '../../components/ui';
import { useSubject } from '../../hooks/stories/useSubject';
import type { ScreenProps } from '../../navigation/routes';
import { getFirstName } from '../../utils/text';

export function PersonJournalsScreen({ route }: ScreenProps<'PersonJournals'>): ReactNode {
  const { t } = useTranslation();
  const owner = useSubject(route.params.personId);
  return (
    <Screen
      layout="fixed"
      title={owner.isSelf ? t('journals.ownJournals') : t('journals.journalsOf', { name: getFirstName(owner.name) })}
      floatingButton={owner.isSelf && <NewJournalButton />}
    >
      <JournalList ownerPersonId={owner.id} />
    </Screen>
  );
}
