import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, shadows, spacing } from '../../theme';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  /** Drawn on the front one of two instant photos. */
  icon: IconName;
  backIcon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  /** Omits the illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  backIcon = 'heart',
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack align="center" style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && (
        <Row gap="none" style={styles.illustration}>
          <View style={[styles.frame, styles.backFrame]}>
            <IconTile name={backIcon} tone="accent" size={68} />
          </View>
          <View style={[styles.frame, styles.frontFrame]}>
            <IconTile name={icon} tone="celebration" size={68} />
          </View>
        </Row>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} />}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingVertical: spacing.xxxl, paddingHorizontal: spacing.xl },
  compact: { paddingVertical: spacing.md },
  illustration: { marginBottom: spacing.md },
  frame: {
    padding: 7,
    paddingBottom: 20,
    borderRadius: 10,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  backFrame: { transform: [{ rotate: '-9deg' }] },
  frontFrame: { marginLeft: -18, transform: [{ rotate: '7deg' }] },
}));
