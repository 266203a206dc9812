import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../theme/icons';
import { formatBadgeCount } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    icon,
    label,
    onPress,
    color,
    background = 'transparent',
    size = sizes.touchTarget,
    badgeCount = 0,
    isDisabled,
    style,
  } = props;
  const styles = useStyles();
  const backgroundColor = useTheme().colors[background];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[styles.button, { width: size, height: size, backgroundColor, opacity: isDisabled ? 0.45 : 1 }, style]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tabLabel" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: 3,
    left: 22,
    minWidth: 17,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
