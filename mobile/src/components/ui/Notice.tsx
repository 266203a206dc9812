import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n';
import { radii, spacing, TONES, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Renders `message` on the background of `tone`. */
export function Notice({
  message,
  icon = 'info',
  tone = 'primary',
}: {
  message: string;
  icon?: IconName;
  tone?: Tone;
}): ReactNode {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={{ padding: spacing.md, borderRadius: radii.input, backgroundColor }}
    >
      <InlineIcon name={icon} size={20} color={foreground} />
      {/* In the "warm" theme, `primary` text resembles the error colour, so `text` is used. */}
      <Text variant="note" color={tone === 'primary' ? 'text' : foreground}>
        {message}
      </Text>
    </Row>
  );
}

/** Renders the message that `describeError` gives for `error`. Returns null without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? <Notice tone="danger" icon="alert-circle" message={describeError(t, error)} /> : null;
}
