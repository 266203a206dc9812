import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Schemas } from '../../api/types';
import { radii, spacing, useTheme } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { Button, Icon, Stack, Text, Touchable } from '../ui';
import { getCardPalette, isCelebration } from './cardStyle';

const WIDTH = 280;
const HEIGHT = 190;
const FLAP_HEIGHT = 112;
const SEAL_SIZE = 48;
const OPENING_MS = 1300;

const POCKET_PATH = `M0 6 L${WIDTH / 2} ${FLAP_HEIGHT - 6} L${WIDTH} 6 V${HEIGHT - 14} q0 14 -14 14 H14 q-14 0 -14 -14 Z`;
const FLAP_PATH = `M8 0 H${WIDTH - 8} q12 2 2 11 L${WIDTH / 2 + 12} ${FLAP_HEIGHT - 6} q-12 9 -24 0 L6 11 q-10 -9 2 -11 Z`;

interface EnvelopeProps {
  card: Schemas['BirthdayCard'];
  name: string;
  onOpened(): void;
}

/** Pressing the envelope plays the opening animation, then calls `onOpened`. */
export function Envelope({ card, name, onOpened }: EnvelopeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(false);
  const { accent, text } = getCardPalette(card);
  const isFestive = isCelebration(card);
  const handleOpened = useEffectEvent(onOpened);

  useEffect(() => {
    if (!isOpening) return undefined;
    playHaptic('success');
    progress.set(withTiming(1, { duration: OPENING_MS }));
    const timer = setTimeout(() => handleOpened(), isMotionReduced ? 0 : OPENING_MS);
    return () => clearTimeout(timer);
  }, [isOpening, isMotionReduced, progress]);

  // The flap is layered behind the card after it has rotated.
  const flapStyle = useAnimatedStyle(() => ({
    zIndex: progress.get() < 0.3 ? 3 : 0,
    transform: [{ scaleY: interpolate(progress.get(), [0.1, 0.5], [1, -1], 'clamp') }],
  }));
  const sealStyle = useAnimatedStyle(() => ({ opacity: interpolate(progress.get(), [0, 0.15], [1, 0], 'clamp') }));
  const letterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: interpolate(progress.get(), [0.45, 1], [0, -100], 'clamp') }],
  }));

  return (
    <Stack grow align="center" justify="center" gap="xxxl">
      <Touchable label={t('cards.envelopeFor', { name })} onPress={() => setIsOpening(true)}>
        <View aria-hidden style={[styles.envelope, { backgroundColor: colors[accent] }]}>
          <Animated.View style={[styles.letter, { backgroundColor: colors.surface }, letterStyle]}>
            <Icon name={isFestive ? 'gift' : 'sunset'} size={34} color={text} />
          </Animated.View>
          <Svg width={WIDTH} height={HEIGHT} style={styles.pocket}>
            <Path d={POCKET_PATH} fill={colors[accent]} />
          </Svg>
          <Animated.View style={[styles.flap, flapStyle]}>
            <Svg width={WIDTH} height={FLAP_HEIGHT}>
              <Path d={FLAP_PATH} fill={colors[accent]} />
              <Path d={FLAP_PATH} fill={colors.surface} fillOpacity={0.3} />
            </Svg>
          </Animated.View>
          <Animated.View
            style={[styles.seal, { backgroundColor: colors[isFestive ? 'accent' : 'surface'] }, sealStyle]}
          >
            <Icon name="heart-filled" size={22} color={isFestive ? 'onPrimary' : 'memorial'} />
          </Animated.View>
          <View style={styles.address}>
            <Text
              variant="handwritingLarge"
              color={isFestive ? text : 'onPrimary'}
              align="center"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t('cards.addressedTo', { name })}
            </Text>
          </View>
        </View>
      </Touchable>
      <Button label={t('cards.openCard')} icon="mail" onPress={() => setIsOpening(true)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  envelope: { width: WIDTH, height: HEIGHT, borderRadius: radii.tile, transform: [{ rotate: '-3deg' }] },
  letter: {
    position: 'absolute',
    inset: spacing.card,
    zIndex: 1,
    alignItems: 'center',
    paddingTop: spacing.xxl,
    borderRadius: radii.thumbnail,
  },
  pocket: { position: 'absolute', zIndex: 2 },
  flap: { position: 'absolute', transformOrigin: 'top' },
  seal: {
    position: 'absolute',
    top: FLAP_HEIGHT - SEAL_SIZE * 0.75,
    left: (WIDTH - SEAL_SIZE) / 2,
    zIndex: 4,
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  address: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.lg, zIndex: 4 },
});
