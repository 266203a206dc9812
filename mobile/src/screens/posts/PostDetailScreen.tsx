import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorCode } from '../../api/errors';
import { CommentComposer } from '../../components/posts/CommentComposer';
import { CommentList } from '../../components/posts/CommentList';
import { PostCard } from '../../components/posts/PostCard';
import { PostMenu } from '../../components/posts/PostMenu';
import { PostSkeleton } from '../../components/posts/PostSkeleton';
import { QueryView, Screen } from '../../components/ui';
import { useRefreshControl } from '../../components/ui/useRefreshControl';
import { useComments } from '../../hooks/posts/useComments';
import { usePost } from '../../hooks/posts/usePosts';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactNode {
  const { postId } = route.params;
  const { t } = useTranslation();
  const query = usePost(postId);
  const comments = useComments(postId);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), comments.refetch()]));
  const scrollView = useRef<ScrollView>(null);
  const isFollowingEnd = useRef(false);
  const post = getErrorCode(query.error) === 'NOT_FOUND' ? undefined : query.data;

  return (
    <Screen
      title={t('posts.post')}
      layout="fixed"
      headerRight={post && <PostMenu post={post} />}
      footer={post && <CommentComposer postId={postId} onSent={() => (isFollowingEnd.current = true)} />}
    >
      <ScrollView
        ref={scrollView}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScrollBeginDrag={() => (isFollowingEnd.current = false)}
        onContentSizeChange={() => isFollowingEnd.current && scrollView.current?.scrollToEnd()}
      >
        <QueryView query={query} skeleton={<PostSkeleton postCount={1} />}>
          {(loadedPost) => (
            <>
              <PostCard post={loadedPost} isDetail />
              <CommentList query={comments} />
            </>
          )}
        </QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.page, gap: spacing.md } });
