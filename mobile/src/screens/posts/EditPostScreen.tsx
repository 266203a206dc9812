import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { isPostComplete, PostFields } from '../../components/posts/PostFields';
import { Button, CardSkeleton, ErrorNotice, QueryScreen, Screen } from '../../components/ui';
import { usePost, useEditPost, type PostForm } from '../../hooks/posts/usePosts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

function PostEditor({ post }: { post: Schemas['Post'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useEditPost(post);
  const [changes, setChanges] = useState<Partial<PostForm>>({});
  const allowLeaving = useDiscardGuard(Object.keys(changes).length > 0, update.isPending);
  const [initialPost] = useState(post);
  const form = { ...initialPost, ...changes };

  function savePost(): void {
    update.save(form).then(
      () => {
        if (allowLeaving()) navigation.goBack();
      },
      () => undefined,
    );
  }

  const footer = (
    <>
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.save')}
        isLoading={update.isPending}
        isDisabled={!isPostComplete(form)}
        onPress={savePost}
      />
    </>
  );
  return (
    <Screen title={t('posts.editPost')} footer={footer}>
      <PostFields form={form} onChange={(change) => setChanges((earlier) => ({ ...earlier, ...change }))} />
    </Screen>
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  return (
    <QueryScreen title={t('posts.editPost')} query={query} skeleton={<CardSkeleton cardCount={1} />}>
      {(post) => <PostEditor post={post} />}
    </QueryScreen>
  );
}
