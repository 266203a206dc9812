import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useQueuedComments } from '../../hooks/posts/useComments';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { spacing } from '../../theme';
import { Button, ListGroup, ListSkeleton, QueryView, SectionHeading, Text } from '../ui';
import { QueuedWriteRow } from '../writes/QueuedWriteRow';
import { CommentRow } from './CommentRow';

export function CommentList({ postId, query }: { postId: string; query: PagedQuery<Schemas['Comment']> }): ReactNode {
  const { t } = useTranslation();
  const queuedComments = useQueuedComments(postId);

  function renderComments(comments: Schemas['Comment'][]): ReactNode {
    if (comments.length > 0) {
      return (
        <ListGroup>
          {comments.map((comment) => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
        </ListGroup>
      );
    }
    return (
      queuedComments.length === 0 && (
        <Text color="textMuted" align="center" style={{ padding: spacing.lg }}>
          {t('posts.noComments')}
        </Text>
      )
    );
  }

  return (
    <>
      <SectionHeading title={t('posts.comments')} />
      <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderComments}
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={t('posts.moreComments')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {queuedComments.length > 0 && (
        <ListGroup>
          {queuedComments.map((write) => (
            <QueuedWriteRow key={write.id} write={write} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
