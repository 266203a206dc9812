import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SectionHeading } from '../../components/ui';
import { GiftIdeaSection } from '../../components/wishLists/GiftIdeaSection';
import { GiftRecipients } from '../../components/wishLists/GiftRecipients';
import { PersonWishLists } from '../../components/wishLists/PersonWishLists';
import { RecipientCard } from '../../components/wishLists/RecipientCard';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useMembership } from '../../hooks/useSession';
import { useRefreshWishLists } from '../../hooks/wishLists/useWishLists';
import type { ScreenProps } from '../../navigation/routes';
import { formatRelation } from '../../utils/relations';

export function WishListsScreen({ route }: ScreenProps<'WishLists'>): ReactNode {
  const { t } = useTranslation();
  const membership = useMembership();
  const personId = route.params?.personId ?? membership.personId;
  const isOwn = personId === membership.personId;
  const person = useDirectory().findPerson(personId);
  const name = useShortNames()(personId);

  return (
    <Screen title={t('wishLists.title')} onRefresh={useRefreshWishLists()}>
      {isOwn && <SectionHeading title={t('wishLists.ownLists')} />}
      {!isOwn && person && (
        <RecipientCard
          personId={personId}
          title={t('wishLists.giftsFor', { name })}
          subtitle={formatRelation(t, person.relation)}
          notice={t('wishLists.secrecy.relative', { name })}
        />
      )}
      <PersonWishLists personId={personId} />
      <GiftIdeaSection personId={personId} />
      {isOwn && <GiftRecipients />}
    </Screen>
  );
}
