import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { InstantPhotos } from './InstantPhotos';
import { Stack } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  /** The `frontIcon` of `InstantPhotos`. */
  icon: IconName;
  backIcon?: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  /** If true, renders a small card without the illustration, for use beside other content. */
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
  const Container = isCompact ? Card : Stack;
  return (
    <Container style={isCompact ? styles.compact : styles.regular}>
      {isCompact ? <IconTile name={icon} /> : <InstantPhotos frontIcon={icon} backIcon={backIcon} />}
      <Stack gap={isCompact ? 'xs' : 'sm'} align="center" style={styles.text}>
        <Text role="heading" variant={isCompact ? 'title' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Button {...action} variant={isCompact ? 'secondary' : 'primary'} style={!isCompact && styles.action} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  regular: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  compact: { alignItems: 'center', padding: spacing.lg },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 200 },
});
