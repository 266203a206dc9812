import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDeletePost } from '../../hooks/posts/usePosts';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount, useMembership } from '../../hooks/useSession';
import { MenuButton } from '../shared/MenuButton';

export function PostMenu({ post }: { post: Schemas['Post'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('post', post.id);
  const { isAdmin } = useMembership();
  const isAuthor = useAccount().id === post.authorId;
  const deletePost = useDeletePost();

  function confirmDeletion(): Promise<void> {
    const title = t('posts.deletePost');
    const question = { title: t('posts.deleteTitle'), message: t('posts.deleteMessage'), confirmLabel: title };
    return runConfirmed(question, () => {
      navigation.goBack();
      return deletePost(post.id, title);
    });
  }

  return (
    <MenuButton
      title={t('posts.post')}
      actions={[
        isAuthor && {
          label: t('posts.editPost'),
          icon: 'edit-2',
          onPress: () => navigation.navigate('EditPost', { postId: post.id }),
        },
        !isAuthor && reportAction,
        (isAuthor || isAdmin) && {
          label: t('posts.deletePost'),
          icon: 'trash-2',
          tone: 'danger',
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
