import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useLike } from '../../hooks/posts/useLike';
import { sizes, spacing, useIsTextLarge } from '../../theme';
import { AvatarStack } from '../people/Avatar';
import { InlineIcon, Row, Text, Touchable } from '../ui';
import { PeopleSheet } from './PeopleSheet';

const SHOWN_LIKER_COUNT = 3;

/** Like, comments and who liked. Without `onOpenComments` the comment count is plain text. */
export function PostActions({ post, onOpenComments }: { post: Schemas['Post']; onOpenComments?(): void }): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const { isLiked, toggleLike } = useLike(post);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTextLarge = useIsTextLarge();
  const likers = post.likerPersonIds.map(findPerson);
  const commentLabel =
    post.commentCount > 0 ? t('posts.commentCount', { count: post.commentCount }) : t('posts.comment');
  const comments = (
    <>
      <InlineIcon name="message-circle" size={20} color="textMuted" />
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.6}>
        {commentLabel}
      </Text>
    </>
  );

  return (
    <Row gap="lg">
      <Touchable label={t(isLiked ? 'posts.unlike' : 'posts.like')} onPress={toggleLike} style={styles.action}>
        <InlineIcon name={isLiked ? 'heart-filled' : 'heart'} size={22} color={isLiked ? 'danger' : 'textMuted'} />
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.6}>
          {likers.length > 0 ? likers.length : t('posts.like')}
        </Text>
      </Touchable>
      {onOpenComments ? (
        <Touchable label={commentLabel} onPress={onOpenComments} style={[styles.action, styles.growing]}>
          {comments}
        </Touchable>
      ) : (
        <View style={[styles.action, styles.growing]}>{post.commentCount > 0 && comments}</View>
      )}
      {likers.length > 0 && (
        <Touchable
          label={t('posts.seeLikes', { count: likers.length })}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.action, styles.likers]}
        >
          <AvatarStack people={likers} limit={isTextLarge ? 1 : SHOWN_LIKER_COUNT} />
        </Touchable>
      )}
      <PeopleSheet
        title={t('posts.likedBy')}
        people={likers}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 52, minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: 6 },
  growing: { flex: 1 },
  likers: { justifyContent: 'flex-end', paddingLeft: spacing.xs },
});
