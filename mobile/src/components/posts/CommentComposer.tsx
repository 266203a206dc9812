import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import { useCreateComment } from '../../hooks/posts/useComments';
import { useDraft } from '../../hooks/useDraft';
import { isWithinLimit } from '../../utils/text';
import { ComposerRow } from '../shared/ComposerRow';
import { IconButton } from '../ui';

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
    <ComposerRow
      label={t('posts.writeComment')}
      value={text}
      limit={LIMITS.commentLength}
      onChangeText={(value) => draft.update({ text: value })}
    >
      <IconButton
        icon="send"
        label={t('posts.sendComment')}
        color="onPrimary"
        background="primary"
        isDisabled={text.trim() === '' || !isWithinLimit(text, LIMITS.commentLength)}
        onPress={sendComment}
      />
    </ComposerRow>
  );
}
