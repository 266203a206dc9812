import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListGroup, ListRow } from '../../ui';

/** The person's content in other features. */
export function ProfileLinks({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { personId: profile.id };
  const hasProfile = profile.kind !== 'placeholder';
  const isActive = profile.userId !== null || profile.guardianIds.length > 0;
  const describeLink = (
    name: 'biography' | 'journals' | 'wishLists' | 'cards' | 'posts',
  ): { title: string; subtitle: string } => ({
    title: t(`people.profile.links.${name}`),
    subtitle: t(`people.profile.linkHints.${name}`),
  });
  return (
    <ListGroup>
      <ListRow
        {...describeLink('biography')}
        icon="book-open"
        tone="memorial"
        onPress={() => navigation.navigate('Biography', params)}
      />
      {profile.hasAccount && (
        <ListRow
          {...describeLink('journals')}
          icon="edit-3"
          tone="accent"
          onPress={() => navigation.navigate('PersonJournals', params)}
        />
      )}
      {isActive && !profile.isDeceased && (
        <ListRow
          {...describeLink('wishLists')}
          icon="gift"
          tone="success"
          onPress={() => navigation.navigate('WishLists', params)}
        />
      )}
      {hasProfile && (
        <ListRow
          {...describeLink('cards')}
          icon="mail"
          tone="celebration"
          onPress={() => navigation.navigate('PersonCards', params)}
        />
      )}
      {profile.hasAccount && (
        <ListRow {...describeLink('posts')} icon="image" onPress={() => navigation.navigate('PersonPosts', params)} />
      )}
    </ListGroup>
  );
}
