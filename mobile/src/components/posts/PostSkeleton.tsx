import type { ReactNode } from 'react';
import { spacing } from '../../theme';
import { Card, SkeletonBlock, SkeletonGroup, Stack } from '../ui';

export function PostSkeleton({ postCount = 2 }: { postCount?: number }): ReactNode {
  return (
    <SkeletonGroup>
      {Array.from({ length: postCount }, (_post, index) => (
        <Card key={index} isFlush>
          <SkeletonBlock height={240} radius={0} />
          <Stack style={{ padding: spacing.card, paddingVertical: spacing.xl }}>
            <SkeletonBlock height={12} />
            <SkeletonBlock width="70%" height={12} />
            <SkeletonBlock width="35%" height={10} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
