import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useUpdateComment } from '../../hooks/posts/useComments';
import { useDraft } from '../../hooks/useDraft';
import { isWithinLimit } from '../../utils/text';
import { Button, ErrorNotice, TextField } from '../ui';

export function CommentEditor({ comment, onSaved }: { comment: Schemas['Comment']; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateComment();
  const draft = useDraft(`commentEdit:${comment.id}`, { text: comment.text, baseText: comment.text });
  const { text, baseText } = draft.value;

  function saveComment(): void {
    update
      .submit({ path: { commentId: comment.id }, body: { text, base: { text: baseText } } }, { summary: text })
      .then(
        () => {
          onSaved();
          draft.clear();
        },
        () => undefined,
      );
  }

  return (
    <>
      <TextField
        label={t('posts.yourComment')}
        isLabelHidden
        multiline
        limit={LIMITS.commentLength}
        value={text}
        onChangeText={(value) => draft.update({ text: value })}
      />
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        isDisabled={text.trim() === '' || !isWithinLimit(text, LIMITS.commentLength)}
        onPress={saveComment}
      />
    </>
  );
}
