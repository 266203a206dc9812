import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createThemedStyles, shadows, useTheme } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Icon } from './Icon';

const WIDTH = 240;
const HEIGHT = 150;
const LEAF_PATH = 'M0 0C-9-4-13-16 0-30 13-16 9-4 0 0z';
const LEAF_TRANSFORMS = [
  'translate(44 112) rotate(-72)',
  'translate(46 100) rotate(-32) scale(0.8)',
  'translate(197 104) rotate(48)',
  'translate(194 116) rotate(92) scale(0.75)',
];

/** An illustration of two photo frames that contain `frontIcon` and `backIcon`. */
export function InstantPhotos({ frontIcon, backIcon }: { frontIcon: IconName; backIcon: IconName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={HEIGHT / 2} fill={colors.primaryTint} />
        <G fill={colors.success} opacity={0.5}>
          {LEAF_TRANSFORMS.map((transform) => (
            <Path key={transform} d={LEAF_PATH} transform={transform} />
          ))}
        </G>
        <Circle cx={34} cy={40} r={5} fill={colors.celebration} />
        <Circle cx={52} cy={18} r={3} fill={colors.primary} opacity={0.6} />
        <Circle cx={204} cy={30} r={4} fill={colors.accent} opacity={0.6} />
        <Circle cx={218} cy={52} r={3} fill={colors.celebration} />
      </Svg>
      <View style={[styles.frame, styles.backFrame]}>
        <View style={[styles.picture, { backgroundColor: colors.accentTint }]}>
          <Icon name={backIcon} size={30} color="accent" />
        </View>
      </View>
      <View style={[styles.frame, styles.frontFrame]}>
        <View style={[styles.picture, { backgroundColor: colors.celebrationTint }]}>
          <Icon name={frontIcon} size={32} color="onCelebration" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scene: { width: WIDTH, height: HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  frame: { padding: 7, paddingBottom: 20, borderRadius: 6, backgroundColor: colors.surface, boxShadow: shadows.raised },
  picture: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: 2 },
  backFrame: { transform: [{ rotate: '-9deg' }] },
  frontFrame: { marginLeft: -16, transform: [{ rotate: '7deg' }] },
}));
