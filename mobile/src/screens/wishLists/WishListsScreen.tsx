import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/people/Avatar';
import { ListGroup, ListRow, Screen, SectionHeading } from '../../components/ui';
import { GiftIdeaSection } from '../../components/wishLists/GiftIdeaSection';
import { PersonWishLists } from '../../components/wishLists/PersonWishLists';
import { QueuedWriteList } from '../../components/writes/QueuedWriteList';
import { useLivingPeople } from '../../hooks/people/useLivingPeople';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useMembership } from '../../hooks/useSession';
import { useRefreshWishLists } from '../../hooks/wishLists/useWishLists';
import type { ScreenProps } from '../../navigation/routes';
import { formatRelation } from '../../utils/relations';

export function WishListsScreen({ navigation, route }: ScreenProps<'WishLists'>): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership();
  const personId = route.params?.personId ?? membership.personId;
  const isOwn = personId === membership.personId;
  const name = useShortNames()(personId);
  const relatives = useLivingPeople().filter((person) => person.id !== personId);

  return (
    <Screen title={t('wishLists.title')} onRefresh={useRefreshWishLists()}>
      <SectionHeading title={isOwn ? t('wishLists.ownLists') : t('wishLists.listsOf', { name })} />
      <QueuedWriteList operationIds={['createWishList']} resourceIds={[membership.familyId]} />
      <PersonWishLists personId={personId} />
      <GiftIdeaSection personId={personId} />
      {isOwn && (
        <>
          <SectionHeading title={t('wishLists.forOthers')} />
          <ListGroup>
            <ListRow
              icon="shopping-bag"
              title={t('wishLists.giving')}
              subtitle={t('wishLists.givingHint')}
              onPress={() => navigation.navigate('Giving')}
            />
            {relatives.map((person) => (
              <ListRow
                key={person.id}
                title={person.name}
                subtitle={formatRelation(t, person.relation)}
                leading={<Avatar person={person} />}
                onPress={() => navigation.push('WishLists', { personId: person.id })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
