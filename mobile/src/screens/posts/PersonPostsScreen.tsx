import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/posts/PostCard';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useFeed } from '../../hooks/posts/usePosts';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function PersonPostsScreen({ route, navigation }: ScreenProps<'PersonPosts'>): ReactNode {
  const { personId } = route.params;
  const { t } = useTranslation();
  const name = useShortNames()(personId);
  const isOwn = useMembership().personId === personId;
  const feed = useFeed('all', personId);
  const namedTitle = feed.data ? t('posts.personPosts', { name }) : t('posts.posts');
  return (
    <Screen title={isOwn ? t('posts.ownPosts') : namedTitle} layout="fixed">
      <PagedList
        query={feed}
        items={feed.data}
        renderItem={({ item }) => <PostCard post={item} />}
        skeleton={<PostSkeleton />}
        empty={
          <EmptyState
            icon="image"
            title={t('posts.noPersonPosts')}
            message={isOwn ? t('posts.noOwnPostsMessage') : t('posts.noPersonPostsMessage', { name })}
            action={isOwn ? { label: t('posts.newPost'), onPress: () => navigation.navigate('Composer') } : undefined}
          />
        }
      />
    </Screen>
  );
}
