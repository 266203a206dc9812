import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBanners } from '../../components/cards/CardBanners';
import { TabHeader } from '../../components/families/TabHeader';
import { EmptyFeed } from '../../components/posts/EmptyFeed';
import { FirstSteps } from '../../components/posts/FirstSteps';
import { OnThisDay } from '../../components/posts/OnThisDay';
import { PhotoGrid } from '../../components/posts/PhotoGrid';
import { PostCard } from '../../components/posts/PostCard';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import { ChipRow, FloatingButton, PagedList, Screen } from '../../components/ui';
import { useFeedScroll } from '../../hooks/posts/useFeedScroll';
import { useFeed, type FeedFilter } from '../../hooks/posts/usePosts';
import { useAccount } from '../../hooks/useSession';

const FILTERS = ['all', 'photos', 'memories'] as const;
const NEW_FAMILY_POST_COUNT = 3;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const feed = useFeed(filter);
  const list = useFeedScroll(feed.data);
  const openComposer = (): void => navigation.navigate('Composer', { isMemory: filter === 'memories' });
  const accountId = useAccount().id;
  const hasSharedPhoto = Boolean(feed.data?.some(({ authorId, media }) => authorId === accountId && media.length > 0));
  const postCount = feed.data?.length ?? 0;

  const header = (
    <>
      <ChipRow
        options={FILTERS.map((value) => ({ value, label: t(`posts.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {filter === 'all' && <CardBanners />}
      {filter === 'all' && postCount > 0 && postCount < NEW_FAMILY_POST_COUNT && (
        <FirstSteps hasSharedPhoto={hasSharedPhoto} />
      )}
      {filter === 'memories' && <OnThisDay />}
    </>
  );
  const empty = <EmptyFeed filter={filter} onCompose={openComposer} />;

  return (
    <Screen
      layout="fixed"
      header={<TabHeader />}
      floatingButton={<FloatingButton icon="plus" label={t('posts.newPost')} onPress={openComposer} />}
    >
      {filter === 'photos' ? (
        <PhotoGrid feed={feed} header={header} empty={empty} />
      ) : (
        <PagedList
          key={filter}
          ref={list}
          query={feed}
          items={feed.data}
          header={header}
          empty={empty}
          skeleton={<PostSkeleton />}
          getItemType={(post) => Math.min(post.media.length, 2)}
          renderItem={({ item }) => <PostCard post={item} />}
        />
      )}
    </Screen>
  );
}
