import type { ReactNode } from 'react';
import { useDirectory } from '../../hooks/people/useDirectory';
import { radii, useIsTextLarge } from '../../theme';
import { Avatar } from '../people/Avatar';
import { Card, Notice, Row, SkeletonBlock, Stack, Text } from '../ui';

interface RecipientCardProps {
  personId: string;
  title: string;
  subtitle: string;
  /** Text that tells the user which information is hidden from whom. */
  notice: string;
}

const AVATAR_SIZE = 56;

/** The header card of a wish list, with the avatar of `personId`. */
export function RecipientCard({ personId, title, subtitle, notice }: RecipientCardProps): ReactNode {
  const person = useDirectory().findPerson(personId);
  const Heading = useIsTextLarge() ? Stack : Row;
  return (
    <Card>
      <Heading gap="md">
        <Avatar person={person} size={AVATAR_SIZE} />
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text variant="heading">{title}</Text>
          <Text color="textMuted">{subtitle}</Text>
        </Stack>
      </Heading>
      <Notice icon="eye-off" message={notice} />
    </Card>
  );
}

export function RecipientCardSkeleton(): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <SkeletonBlock width="50%" height={22} />
      </Row>
      <SkeletonBlock height={46} />
    </Card>
  );
}
