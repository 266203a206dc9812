import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import cakePicture from '../../../assets/welcome-cake.svg';
import familyPicture from '../../../assets/welcome-family.svg';
import reunionPicture from '../../../assets/welcome-reunion.svg';
import { createThemedStyles, shadows } from '../../theme';

const PICTURES = [
  { source: reunionPicture, scale: 0.8, shift: -0.66, rotate: '-9deg' },
  { source: cakePicture, scale: 0.8, shift: 0.66, rotate: '8deg' },
  { source: familyPicture, scale: 1, shift: 0, rotate: '-1.5deg' },
];

/** Three fanned instant photos. */
export function WelcomeArtwork(): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.39, height * 0.19);
  return (
    <View aria-hidden style={[styles.fan, { height: size + 48 }]}>
      {PICTURES.map(({ source, scale, shift, rotate }) => (
        <View
          key={shift}
          style={[
            styles.frame,
            { transform: [{ translateX: shift * size }, { translateY: Math.abs(shift) * 20 }, { rotate }, { scale }] },
          ]}
        >
          <Image source={source} accessibilityLabel="" style={{ width: size, height: size * 1.08 }} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fan: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    padding: 7,
    paddingBottom: 22,
    borderRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
