import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useAccount } from '../../../hooks/useSession';
import { formatPartialDate } from '../../../utils/dates';
import { formatRelation } from '../../../utils/relations';
import { HeroCard, Row, Stack, Tag, Text, Touchable } from '../../ui';
import { Avatar } from '../Avatar';
import { BADGES, listBadges } from '../PersonName';

function describeDates(t: TFunction, { birthDate, deathDate }: Schemas['Profile']): string | null {
  if (birthDate && deathDate) return `${formatPartialDate(birthDate)} – ${formatPartialDate(deathDate)}`;
  if (birthDate) return t('people.profile.born', { date: formatPartialDate(birthDate) });
  return deathDate && t('people.profile.died', { date: formatPartialDate(deathDate) });
}

function describeRelation(t: TFunction, { relation, guardianIds }: Schemas['Profile'], accountId: string): string {
  if (relation === 'self') return t('people.profile.thisIsYou');
  if (relation === 'pet' && !guardianIds.includes(accountId)) return t('people.profile.familyPet');
  return t('people.profile.yourRelation', { relation: formatRelation(t, relation) });
}

export function ProfileHero({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const { photo, isDeceased } = profile;
  const dates = describeDates(t, profile);
  const badges = listBadges(profile);
  const avatar = <Avatar person={profile} size={112} ring={isDeceased ? 'memorial' : 'surface'} />;
  return (
    <HeroCard gradient={[isDeceased ? 'memorialTint' : 'primaryTint', 'surface']}>
      <Stack gap="sm" align="center">
        {photo ? (
          <Touchable
            label={t('people.profile.viewPhoto')}
            onPress={() => navigation.navigate('MediaViewer', { media: [photo] })}
          >
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
        <Stack gap="none" style={{ alignSelf: 'stretch' }}>
          <Text variant="heading" align="center">
            {profile.name}
          </Text>
          <Text variant="label" color="textMuted" align="center">
            {describeRelation(t, profile, accountId)}
          </Text>
          {dates && (
            <Text variant="caption" color="textMuted" align="center">
              {dates}
            </Text>
          )}
        </Stack>
        {badges.length > 0 && (
          <Row wrap justify="center">
            {badges.map((badge) => (
              <Tag
                key={badge}
                label={t(`common.badges.${badge}`)}
                icon={BADGES[badge].icon}
                tone={BADGES[badge].tone}
              />
            ))}
          </Row>
        )}
        {profile.bio !== '' && <Text align="center">{profile.bio}</Text>}
      </Stack>
    </HeroCard>
  );
}
