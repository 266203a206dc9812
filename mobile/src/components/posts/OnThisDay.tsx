import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { usePostsOnThisDay } from '../../hooks/posts/usePosts';
import { spacing, useIsTextLarge } from '../../theme';
import { MediaTile } from '../media/MediaTile';
import { Card, IconTile, SectionHeading, Stack, Text, Touchable } from '../ui';

const PICTURE_HEIGHT = 136;

function EarlierPost({ post, isAlone }: { post: Schemas['Post']; isAlone: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemStyle = useIsTextLarge() ? styles.wideItem : styles.item;
  const title = t('posts.yearsAgo', { count: new Date().getFullYear() - new Date(post.createdAt).getFullYear() });
  return (
    <Touchable
      label={`${title}, ${post.text}`}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={!isAlone && itemStyle}
    >
      <Card isFlush background="celebrationTint" style={styles.card}>
        {post.media[0] ? (
          <MediaTile media={post.media[0]} size={isAlone ? 'display' : 'thumbnail'} style={styles.picture} />
        ) : (
          <Stack align="center" justify="center" style={styles.picture}>
            <IconTile name="message-square" tone="celebration" size={96} />
          </Stack>
        )}
        <Stack gap="none" style={styles.caption}>
          <Text variant="rowTitle" color="onCelebration">
            {title}
          </Text>
          {post.text !== '' && (
            <Text variant="caption" color="onCelebration" numberOfLines={2}>
              {post.text}
            </Text>
          )}
        </Stack>
      </Card>
    </Touchable>
  );
}

/** Posts from today's date in earlier years. Renders nothing when there are none. */
export function OnThisDay(): ReactNode {
  const { t } = useTranslation();
  const posts = usePostsOnThisDay();
  if (!posts[0]) return null;
  return (
    <>
      <SectionHeading title={t('posts.onThisDay')} />
      {posts.length === 1 ? (
        <EarlierPost post={posts[0]} isAlone />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.items}
        >
          {posts.map((post) => (
            <EarlierPost key={post.id} post={post} isAlone={false} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.page },
  items: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  item: { width: 216 },
  wideItem: { width: 290 },
  card: { flexGrow: 1 },
  picture: { height: PICTURE_HEIGHT },
  caption: { padding: spacing.md },
});
