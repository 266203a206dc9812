import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPostComplete, PostFields } from '../../components/posts/PostFields';
import { Button, HeaderAction, Screen } from '../../components/ui';
import { useCreatePost, usePostDraft } from '../../hooks/posts/usePosts';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export function ComposerScreen({ route, navigation }: ScreenProps<'Composer'>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const draft = usePostDraft(route.params?.isMemory);
  const createPost = useCreatePost();
  const form = draft.value;

  function publishPost(): void {
    createPost(form);
    draft.clear();
    navigation.goBack();
  }

  async function discardDraft(): Promise<void> {
    const question = {
      title: t('posts.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    draft.clear();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('posts.newPost')}
      headerRight={draft.isSaved && <HeaderAction label={t('common.discard')} onPress={discardDraft} />}
      footer={
        <Button
          label={t(form.audience === 'all' ? 'posts.publish' : 'posts.publishToSelected')}
          isDisabled={!isPostComplete(form)}
          onPress={publishPost}
        />
      }
    >
      <PostFields form={form} onChange={draft.update} />
    </Screen>
  );
}
