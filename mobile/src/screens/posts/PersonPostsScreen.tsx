import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/posts/PostCard';
import { CardSkeleton, EmptyState, PagedList, Screen } from '../../components/ui';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useFeed } from '../../hooks/posts/usePosts';
import type { ScreenProps } from '../../navigation/routes';
import { getFirstName } from '../../utils/text';

export function PersonPostsScreen({ route }: ScreenProps<'PersonPosts'>): ReactNode {
  const { personId } = route.params;
  const { t } = useTranslation();
  const name = getFirstName(useDirectory().findPerson(personId)?.name ?? t('common.someone'));
  const feed = useFeed('all', personId);
  return (
    <Screen title={t('posts.personPosts', { name })} layout="fixed">
      <PagedList
        query={feed}
        items={feed.data}
        renderItem={({ item }) => <PostCard post={item} />}
        skeleton={<CardSkeleton />}
        empty={
          <EmptyState
            icon="image"
            title={t('posts.noPersonPosts')}
            message={t('posts.noPersonPostsMessage', { name })}
          />
        }
      />
    </Screen>
  );
}
