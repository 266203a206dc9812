import type { ReactNode } from 'react';
import { spacing, useIsScreenShort, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { IconTile, Stack, Text } from '../ui';

/** The picture, heading and sentence above a short form. A short screen leaves the picture out. */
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
