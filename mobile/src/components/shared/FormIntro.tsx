import type { ReactNode } from 'react';
import { spacing, useIsScreenShort, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { IconTile, Stack, Text } from '../ui';

/** The illustration, `title` and `message` above a short form. `useIsScreenShort` hides the illustration. */
export function FormIntro({
  icon,
  tone,
  title,
  message,
}: {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
}): ReactNode {
  const isScreenShort = useIsScreenShort();
  return (
    <Stack gap="sm" align="center" style={{ padding: spacing.md }}>
      {icon && !isScreenShort && <IconTile name={icon} tone={tone} size={64} />}
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
