import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedPosts } from '../../hooks/posts/usePosts';
import { useFeedback } from '../../hooks/useFeedback';
import type { QueuedWrite } from '../../stores/writeStore';
import { ListGroup } from '../ui';
import { QueuedWriteRow } from '../writes/QueuedWriteRow';

export function QueuedPosts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { writes, hasDraft, moveToDraft } = useQueuedPosts();
  if (writes.length === 0) return null;

  async function editPost(write: QueuedWrite<'createPost'>): Promise<void> {
    const question = {
      title: t('posts.replaceDraftTitle'),
      message: t('posts.replaceDraftMessage'),
      confirmLabel: t('posts.replaceDraft'),
      isDestructive: true,
    };
    if (hasDraft && !(await confirm(question))) return;
    if (moveToDraft(write)) navigation.navigate('Composer');
  }

  return (
    <ListGroup>
      {writes.map((write) => (
        <QueuedWriteRow key={write.id} write={write} onEdit={write.isUnconfirmed ? undefined : () => editPost(write)} />
      ))}
    </ListGroup>
  );
}
