import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { spacing } from '../../theme';
import { ListGroup, ListSkeleton, QueryView, SectionHeading, Text } from '../ui';
import { CommentRow } from './CommentRow';

export function CommentList({ query }: { query: PagedQuery<Schemas['Comment']> }): ReactNode {
  const { t } = useTranslation();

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
      <Text color="textMuted" align="center" style={{ padding: spacing.lg }}>
        {t('posts.noComments')}
      </Text>
    );
  }

  return (
    <>
      <SectionHeading title={t('posts.comments')} />
      <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderComments}
      </QueryView>
      {query.isFetchingNextPage && <ListSkeleton rowCount={1} />}
    </>
  );
}
