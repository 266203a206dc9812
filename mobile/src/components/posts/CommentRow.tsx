import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useDeleteComment } from '../../hooks/posts/useComments';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount, useMembership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { ActionSheet, IconButton, Row, Sheet, Stack, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { CommentEditor } from './CommentEditor';

export function CommentRow({ comment }: { comment: Schemas['Comment'] }): ReactNode {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('comment', comment.id);
  const { findPerson, getShortName } = useDirectory();
  const author = findPerson(comment.authorPersonId);
  const { isAdmin } = useMembership();
  const isAuthor = useAccount().id === comment.authorId;
  const deletion = useDeleteComment();
  const [openSheet, setOpenSheet] = useState<'menu' | 'editor'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const time = formatRelativeTime(t, comment.createdAt);

  function confirmDeletion(): Promise<void> {
    const summary = t('posts.deleteComment');
    return runConfirmed({ title: t('posts.deleteCommentTitle'), confirmLabel: summary }, () =>
      deletion.submit({ path: { commentId: comment.id } }, { summary }),
    );
  }

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Avatar person={author} size={36} />
      <Stack gap="none" grow>
        <Row wrap style={styles.byline}>
          <PersonName person={author} variant="label" shortName={author && getShortName(author)} />
          <Text variant="caption" color="textMuted">
            {comment.editedAt ? t('posts.editedTime', { time }) : time}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
        <PendingTag resourceId={comment.id} />
      </Stack>
      <IconButton
        icon="more-horizontal"
        label={t('posts.commentOptions', { name: author?.name ?? t('common.someone') })}
        color="textMuted"
        onPress={() => setOpenSheet('menu')}
        style={styles.menuButton}
      />
      <ActionSheet
        title={t('posts.comment')}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          isAuthor && { label: t('posts.editComment'), icon: 'edit-2', onPress: () => setOpenSheet('editor') },
          !isAuthor && reportAction,
          (isAuthor || isAdmin) && {
            label: t('posts.deleteComment'),
            icon: 'trash-2',
            tone: 'danger',
            onPress: confirmDeletion,
          },
        ]}
      />
      <Sheet title={t('posts.editComment')} isOpen={openSheet === 'editor'} onClose={closeSheet}>
        <CommentEditor comment={comment} onSaved={closeSheet} />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingLeft: spacing.card, paddingRight: spacing.xs },
  byline: { rowGap: 0 },
  menuButton: { marginTop: -spacing.xs, marginLeft: -spacing.md },
});
