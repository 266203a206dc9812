import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDeletePost } from '../../hooks/posts/usePosts';
import { useAccount, useMembership } from '../../hooks/useSession';
import { ActionSheet, IconButton, useFeedback } from '../ui';

export function PostMenu({ post }: { post: Schemas['Post'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const { isAdmin } = useMembership();
  const isAuthor = useAccount().id === post.authorId;
  const deletePost = useDeletePost();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const title = t('posts.deletePost');
    const question = { title: t('posts.deleteTitle'), message: t('posts.deleteMessage'), confirmLabel: title };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    navigation.goBack();
    await deletePost(post.id, title).catch(showError);
  }

  return (
    <>
      <IconButton icon="more-horizontal" label={t('common.more')} color="primary" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={t('posts.post')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          isAuthor && {
            label: t('posts.editPost'),
            icon: 'edit-2',
            onPress: () => navigation.navigate('EditPost', { postId: post.id }),
          },
          !isAuthor && {
            label: t('posts.report'),
            icon: 'flag',
            onPress: () => navigation.navigate('Report', { type: 'post', id: post.id }),
          },
          (isAuthor || isAdmin) && {
            label: t('posts.deletePost'),
            icon: 'trash-2',
            tone: 'danger',
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
