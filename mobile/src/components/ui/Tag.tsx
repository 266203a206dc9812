import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, TONES, useTheme, type ColorName, type Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A small status pill. In a column, wrap it in a `Row` to keep it from stretching. */
export function Tag({
  label,
  tone = 'primary',
  icon,
  background,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  background?: ColorName;
}): ReactNode {
  const { foreground } = TONES[tone];
  const backgroundColor = useTheme().colors[background ?? TONES[tone].background];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <InlineIcon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.card },
});
