import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/families/TabHeader';
import { PostCard } from '../../components/posts/PostCard';
import { CardSkeleton, EmptyState, FloatingButton, PagedList, Screen } from '../../components/ui';
import { useFeed } from '../../hooks/posts/usePosts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const openComposer = (): void => navigation.navigate('Composer');

  return (
    <Screen
      layout="fixed"
      header={<TabHeader />}
      floatingButton={<FloatingButton icon="plus" label={t('posts.newPost')} onPress={openComposer} />}
    >
      <PagedList
        query={feed}
        items={feed.data}
        renderItem={({ item }) => <PostCard post={item} />}
        skeleton={<CardSkeleton />}
        empty={
          <EmptyState
            icon="sun"
            title={t('posts.emptyTitle')}
            message={t('posts.emptyMessage')}
            action={{ label: t('posts.emptyAction'), onPress: openComposer }}
          />
        }
      />
    </Screen>
  );
}
