import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import { spacing, useIsTextLarge } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { Card, Divider, Row, Stack, Tag, Text, Touchable } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { MediaCollage } from './MediaCollage';
import { PeopleSheet } from './PeopleSheet';
import { PostActions } from './PostActions';
import { PostAuthor } from './PostAuthor';

type Post = Schemas['Post'];

const PREVIEW_LENGTH = 280;
const PREVIEW_LINE_COUNT = 6;

function TextPreview({ text, onPress }: { text: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const isLong = text.length > PREVIEW_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;
  return (
    <Touchable label={text} hitSlop={{ top: spacing.md, bottom: 10 }} onPress={onPress}>
      <Text numberOfLines={isLong ? PREVIEW_LINE_COUNT : undefined}>{text}</Text>
      {isLong && (
        <Text variant="label" color="primary" style={styles.readMore}>
          {t('posts.readMore')}
        </Text>
      )}
    </Touchable>
  );
}

function AudienceTag({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { findByUserId } = useDirectory();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (post.audience === 'all') return <Tag icon="users" label={t('posts.wholeFamily')} />;

  const viewerIds = post.viewerIds.filter((userId) => userId !== post.authorId);
  const label = viewerIds.length > 0 ? t('posts.sharedWith', { count: viewerIds.length }) : t('posts.onlyYou');
  return (
    <>
      <Touchable label={label} hitSlop={10} onPress={() => setIsSheetOpen(true)}>
        <Tag icon="lock" tone="accent" label={label} />
      </Touchable>
      <PeopleSheet
        title={t('posts.audience')}
        people={[post.authorId, ...viewerIds].map(findByUserId)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** In a list, the text is shortened and opens the post. With `isDetail` it is whole and can be selected. */
export const PostCard = memo(function PostCard({
  post,
  isDetail = false,
}: {
  post: Post;
  isDetail?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMedia = post.media.length > 0;
  // With large text, the pill would cover the faces in the photo.
  const isAuthorOverPhoto = !useIsTextLarge() && hasMedia;
  const isPending = usePendingWrite(post.id) !== undefined;
  const time = formatRelativeTime(t, post.createdAt);
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });

  return (
    <Card isFlush>
      {isPending && (
        <View style={[styles.body, isAuthorOverPhoto && styles.abovePhoto]}>
          <PendingTag resourceId={post.id} onEdit={() => navigation.navigate('EditPost', { postId: post.id })} />
        </View>
      )}
      {!isAuthorOverPhoto && (
        <View style={[styles.body, hasMedia && styles.abovePhoto]}>
          <PostAuthor personId={post.authorPersonId} isOverPhoto={false} />
        </View>
      )}
      {hasMedia && (
        <View>
          <MediaCollage post={post} />
          {isAuthorOverPhoto && <PostAuthor personId={post.authorPersonId} isOverPhoto />}
        </View>
      )}
      <Stack gap="sm" style={styles.body}>
        {post.text !== '' &&
          (isDetail ? <Text selectable>{post.text}</Text> : <TextPreview text={post.text} onPress={openPost} />)}
        <Row wrap>
          <Text variant="caption" color="textMuted">
            {post.editedAt ? t('posts.editedTime', { time }) : time}
          </Text>
          <AudienceTag post={post} />
          {post.isMemory && <Tag icon="clock" tone="celebration" label={t('posts.memory')} />}
        </Row>
        <View style={styles.actions}>
          <Divider />
          <PostActions post={post} onOpenComments={isDetail ? undefined : openPost} />
        </View>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.card, paddingTop: spacing.md },
  abovePhoto: { paddingBottom: spacing.md },
  readMore: { marginTop: spacing.xs },
  actions: { marginTop: spacing.xs },
});
