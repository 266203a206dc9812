import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, useTheme, type ColorName } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from '../ui';

function IconAvatar({ icon, color, size }: { icon: IconName; color: ColorName; size: number }): ReactNode {
  const backgroundColor = useTheme().colors[color];
  const circle = { width: size, height: size, borderRadius: radii.pill, backgroundColor };
  return (
    <View style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={icon} size={Math.round(size / 2)} color="onPrimary" />
    </View>
  );
}

export function FamilyAvatar({ size }: { size: number }): ReactNode {
  return <IconAvatar icon="users" color="primary" size={size} />;
}

export function AssistantAvatar({ size }: { size: number }): ReactNode {
  return <IconAvatar icon="feather" color="accent" size={size} />;
}
