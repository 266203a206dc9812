import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/people/PersonRow';
import { EmptyState, ListGroup, ListRow, ListSkeleton, QueryView, Screen, SectionHeading } from '../../components/ui';
import { useDirectory, useDirectoryQuery } from '../../hooks/people/useDirectory';
import type { ScreenProps } from '../../navigation/routes';

const NEW_PROFILE_ROWS = [
  { kind: 'child', icon: 'smile', tone: 'primary' },
  { kind: 'pet', icon: 'paw', tone: 'accent' },
  { kind: 'memorial', icon: 'sunset', tone: 'memorial' },
] as const;

export function ManagedProfilesScreen({ navigation }: ScreenProps<'ManagedProfiles'>): ReactNode {
  const { t } = useTranslation();
  const { managedPeople } = useDirectory();
  return (
    <Screen title={t('people.managed.title')}>
      <QueryView isCompact query={useDirectoryQuery()} skeleton={<ListSkeleton rowCount={2} />}>
        {() =>
          managedPeople.length > 0 ? (
            <ListGroup>
              {managedPeople.map((person) => (
                <PersonRow
                  key={person.id}
                  person={person}
                  onPress={() => navigation.navigate('PersonProfile', { personId: person.id })}
                />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              icon="shield"
              backIcon="paw"
              title={t('people.managed.emptyTitle')}
              message={t('people.managed.emptyMessage')}
            />
          )
        }
      </QueryView>
      <SectionHeading title={t('people.managed.addHeading')} />
      <ListGroup>
        {NEW_PROFILE_ROWS.map(({ kind, ...appearance }) => (
          <ListRow
            key={kind}
            {...appearance}
            title={t(`people.add.${kind}`)}
            subtitle={t(`people.kindHints.${kind}`)}
            onPress={() => navigation.navigate('NewProfile', { kind })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
