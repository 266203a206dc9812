import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeathReportCard } from '../../components/people/profile/DeathReportCard';
import { GuardianList } from '../../components/people/profile/GuardianList';
import { ProfileActions } from '../../components/people/profile/ProfileActions';
import { ProfileHero } from '../../components/people/profile/ProfileHero';
import { ProfileLinks } from '../../components/people/profile/ProfileLinks';
import { ProfileMenu } from '../../components/people/profile/ProfileMenu';
import { ProfileOfferCard } from '../../components/people/profile/ProfileOfferCard';
import { RelationChain } from '../../components/people/profile/RelationChain';
import { RelativeList } from '../../components/people/profile/RelativeList';
import { HeaderAction, PortraitSkeleton, QueryScreen, Screen } from '../../components/ui';
import { PendingTag } from '../../components/writes/PendingTag';
import { useProfile } from '../../hooks/people/usePeople';
import type { ScreenProps } from '../../navigation/routes';

export function PersonProfileScreen({ route, navigation }: ScreenProps<'PersonProfile'>): ReactNode {
  const { t } = useTranslation();
  const { personId } = route.params;
  const query = useProfile(personId);
  return (
    <QueryScreen query={query} skeleton={<PortraitSkeleton />}>
      {(profile) => (
        <Screen
          onRefresh={query.refetch}
          headerRight={
            <>
              {profile.canEdit && (
                <HeaderAction
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('EditPerson', { personId })}
                />
              )}
              <ProfileMenu profile={profile} />
            </>
          }
        >
          <DeathReportCard profile={profile} />
          <PendingTag resourceId={personId} />
          <ProfileHero profile={profile} />
          {profile.offers.map((offer) => (
            <ProfileOfferCard key={offer.id} offer={offer} />
          ))}
          <ProfileActions profile={profile} />
          <RelationChain chain={profile.relationChain} />
          <ProfileLinks profile={profile} />
          {profile.kind !== 'pet' && <RelativeList profile={profile} />}
          <GuardianList profile={profile} />
        </Screen>
      )}
    </QueryScreen>
  );
}
