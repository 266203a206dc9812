import type { ReactNode } from 'react';
import { spacing, type Tone } from '../../theme';
import { IconTile, Stack, Text, type IconName } from '../ui';

/** The picture, heading and sentence above a short form. */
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
  return (
    <Stack gap="sm" align="center" style={{ padding: spacing.md }}>
      {icon && <IconTile name={icon} tone={tone} size={64} />}
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
