import type { ReactNode } from 'react';
import type { Schemas } from '../../api/types';
import { MediaView } from '../media/MediaView';
import { Text } from '../ui';

export function CapsuleItemContent({
  item: { text, media },
  numberOfLines,
}: {
  item: Schemas['TimeCapsuleItem'];
  numberOfLines?: number;
}): ReactNode {
  return (
    <>
      {media && <MediaView media={media} />}
      {text !== '' && (
        <Text variant="bookBody" numberOfLines={numberOfLines}>
          {text}
        </Text>
      )}
    </>
  );
}
