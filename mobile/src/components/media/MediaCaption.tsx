import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { sizes, spacing, useTheme } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { Icon, Row, Stack, Text, Touchable } from '../ui';

/** The post that a photo or a video belongs to. */
export interface MediaCaption {
  postId: string;
  authorPersonId: string;
  createdAt: string;
  text: string;
}

const MAX_FONT_SCALE = 1.4;
const TEXT_LINE_COUNT = 2;

/** Maps each media id in `posts` to its `MediaCaption`. */
export function buildCaptions(posts: Schemas['Post'][]): Record<string, MediaCaption> {
  return Object.fromEntries(
    posts.flatMap(({ id: postId, authorPersonId, createdAt, text, media }) =>
      media.map(({ id }) => [id, { postId, authorPersonId, createdAt, text }]),
    ),
  );
}

export function CaptionAuthor({ caption }: { caption: MediaCaption }): ReactNode {
  const { t } = useTranslation();
  const author = useDirectory().findPerson(caption.authorPersonId);
  return (
    <Row grow gap="md">
      <Avatar person={author} size={40} />
      <Stack gap="none" grow>
        <Text variant="rowTitle" color="onMedia" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {author?.name ?? t('common.someone')}
        </Text>
        <Text variant="caption" color="onMedia" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatRelativeTime(t, caption.createdAt)}
        </Text>
      </Stack>
    </Row>
  );
}

/** Has a constant height for any `text`, so that the pager does not resize during a swipe. */
export function CaptionText({ text, onOpenPost }: { text: string; onOpenPost?(): void }): ReactNode {
  const { t } = useTranslation();
  const { lineHeight = 0 } = useTheme().typography.body;
  return (
    <Stack gap="none" align="center" style={styles.text}>
      <Stack justify="center" style={{ height: lineHeight * MAX_FONT_SCALE * TEXT_LINE_COUNT }}>
        <Text color="onMedia" align="center" numberOfLines={TEXT_LINE_COUNT} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </Stack>
      {onOpenPost && (
        <Touchable label={t('posts.openPost')} onPress={() => onOpenPost()} style={styles.link}>
          <Text variant="label" color="onMedia" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('posts.openPost')}
          </Text>
          <Icon name="chevron-right" size={18} color="onMedia" />
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg },
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
