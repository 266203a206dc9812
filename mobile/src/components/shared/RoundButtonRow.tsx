import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon, Row, Text, Touchable } from '../ui';

interface RoundButton {
  label: string;
  icon: IconName;
  /** If true, the button has the filled style of a primary action. */
  isMain?: boolean;
  onPress(): void;
}

/** Renders `buttons` as round icons of equal width, each above its label. */
export function RoundButtonRow({ buttons }: { buttons: RoundButton[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="none">
      {buttons.map(({ label, icon, isMain, onPress }) => (
        <Touchable key={label} label={label} onPress={() => onPress()} style={styles.button}>
          <View style={[styles.circle, isMain && styles.mainCircle]}>
            <Icon name={icon} size={22} color={isMain ? 'onPrimary' : 'primary'} />
          </View>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  mainCircle: { backgroundColor: colors.primary },
}));
