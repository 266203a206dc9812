import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { radii } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { MediaImage } from '../media/MediaImage';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { Card, Row, Text } from '../ui';

export function PostCard({ post }: { post: Schemas['Post'] }): ReactNode {
  const { t } = useTranslation();
  const author = useDirectory().findPerson(post.authorPersonId);
  return (
    <Card>
      <Row>
        <Avatar person={author} />
        <PersonName person={author} />
      </Row>
      {post.media.map((media) => (
        <MediaImage
          key={media.id}
          media={media}
          size="display"
          style={{ aspectRatio: 4 / 3, borderRadius: radii.thumbnail }}
        />
      ))}
      <Text>{post.text}</Text>
      <Text variant="caption" color="textMuted">
        {formatRelativeTime(t, post.createdAt)}
      </Text>
    </Card>
  );
}
