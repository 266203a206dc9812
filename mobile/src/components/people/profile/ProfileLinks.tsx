import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useJournals } from '../../../hooks/journals/useJournals';
import { useBiographies } from '../../../hooks/stories/useBiography';
import { ListGroup, ListRow } from '../../ui';

type LinkName = 'biography' | 'journals' | 'wishLists' | 'cards' | 'posts';

/** Links to the content of `profile` in other features. */
export function ProfileLinks({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { personId: profile.id };
  const hasProfile = profile.kind !== 'placeholder';
  const isActive = profile.userId !== null || profile.guardianIds.length > 0;
  const story = useBiographies().data?.items.find((summary) => summary.id === profile.id);
  const [latestJournal, ...otherJournals] = useJournals(profile.id).data ?? [];
  const summaries: Partial<Record<LinkName, string>> = {
    biography:
      story && `${t('stories.memoryCount', { count: story.answerCount })} · ${t(`stories.statuses.${story.status}`)}`,
    journals:
      latestJournal &&
      (otherJournals.length > 0 ? t('people.profile.andMore', { title: latestJournal.title }) : latestJournal.title),
  };
  const describeLink = (name: LinkName): { title: string; subtitle: string } => ({
    title: t(`people.profile.links.${name}`),
    subtitle: summaries[name] ?? t(`people.profile.linkHints.${name}`),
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
