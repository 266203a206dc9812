import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, TONES, useTheme, type ColorName, type Tone } from '../../theme';
import { DRAWN_PATHS, type IconName } from '../../theme/icons';

function isDrawnIcon(name: IconName): name is keyof typeof DRAWN_PATHS {
  return name in DRAWN_PATHS;
}

export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const colorValue = useTheme().colors[color];
  return (
    <View aria-hidden>
      {isDrawnIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={DRAWN_PATHS[name]} fill={colorValue} />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={colorValue} />
      )}
    </View>
  );
}

const MAX_INLINE_SCALE = 1.6;

/** An icon beside text. `size` is multiplied by `fontScale`. */
export function InlineIcon({ size, ...props }: { name: IconName; size: number; color?: ColorName }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <Icon {...props} size={Math.round(size * Math.min(fontScale, MAX_INLINE_SCALE))} />;
}

export function IconTile({
  name,
  tone = 'primary',
  background = TONES[tone].background,
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  /** Overrides the tone's background, for a tile on a surface of that same colour. */
  background?: ColorName;
  size?: number;
}): ReactNode {
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.tile,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.45)} color={TONES[tone].foreground} />
    </View>
  );
}
