import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import { useCreateComment } from '../../hooks/posts/useComments';
import { useDraft } from '../../hooks/useDraft';
import { sizes } from '../../theme';
import { isWithinLimit } from '../../utils/text';
import { IconButton, Row, Stack, TextField } from '../ui';

export function CommentComposer({ postId, onSent }: { postId: string; onSent(): void }): ReactNode {
  const { t } = useTranslation();
  const createComment = useCreateComment(postId);
  const draft = useDraft(`comment:${postId}`, { text: '' });
  const { text } = draft.value;

  function sendComment(): void {
    createComment(text.trim());
    draft.clear();
    Keyboard.dismiss();
    onSent();
  }

  return (
    <Row align="flex-end">
      <Stack grow>
        <TextField
          label={t('posts.writeComment')}
          placeholder={t('posts.writeComment')}
          isLabelHidden
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          limit={LIMITS.commentLength}
          value={text}
          onChangeText={(value) => draft.update({ text: value })}
          style={styles.input}
        />
      </Stack>
      <IconButton
        icon="send"
        label={t('posts.sendComment')}
        size={sizes.control}
        color="onPrimary"
        background="primary"
        isDisabled={text.trim() === '' || !isWithinLimit(text, LIMITS.commentLength)}
        onPress={sendComment}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 0, maxHeight: 140 } });
