import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import Carousel, { type ICarouselInstance } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { getCalledName } from '../../shared/names.generated';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { IconButton, Row, Stack, Tag, Text } from '../ui';
import { Slide } from './Slide';

const FADE_DURATION_MS = 1200;
/** Includes the slides before and after the current one, to preload their photos. */
const MOUNTED_SLIDE_COUNT = 5;
const CONTROL_COLORS = { color: 'onMedia', background: 'highlight' } as const;

/** `offset` is 0 for the current slide and 1 for the next, which fades in on top of it. */
function getFadeStyle(offset: number): ViewStyle {
  'worklet';
  return { zIndex: offset > 0 ? 1 : 0, opacity: offset <= -1 ? 0 : Math.max(0, Math.min(1, 1 - offset)) };
}

interface SlideshowPlayerProps {
  slideshow: Schemas['Slideshow'];
  secondsPerSlide: number;
  onClose(): void;
}

export function SlideshowPlayer({
  slideshow: { slides, birthdays },
  secondsPerSlide,
  onClose,
}: SlideshowPlayerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const formatNames = useShortNames();
  const carousel = useRef<ICarouselInstance>(null);
  const [index, setIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const slide = slides[Math.min(index, slides.length - 1)];
  const birthday = birthdays[index % birthdays.length];
  const margins = { paddingLeft: insets.left + spacing.xl, paddingRight: insets.right + spacing.xl };

  return (
    <View style={styles.screen}>
      {/* The carousel's offset does not follow a change of the slide count. */}
      <Carousel
        key={slides.length}
        defaultIndex={Math.min(index, slides.length - 1)}
        ref={carousel}
        width={width}
        height={height}
        data={slides}
        autoPlay={!isPaused}
        autoPlayInterval={secondsPerSlide * 1000}
        scrollAnimationDuration={FADE_DURATION_MS}
        windowSize={MOUNTED_SLIDE_COUNT}
        customAnimation={getFadeStyle}
        onSnapToItem={setIndex}
        renderItem={({ item, index: slideIndex }) => (
          <Slide photo={item.photo} direction={slideIndex % 2 === 0 ? 1 : -1} />
        )}
      />
      <Row justify="space-between" style={[styles.topBar, margins, { top: insets.top + spacing.lg }]}>
        <IconButton icon="x" label={t('premium.tv.stop')} color="onMedia" background="scrim" onPress={onClose} />
        {birthday && (
          <View style={styles.birthday}>
            <Tag
              icon="gift"
              tone="celebration"
              label={t('premium.tv.birthday', {
                name: getCalledName(birthday),
                date: formatDate(parseCalendarDate(birthday.date)),
              })}
            />
          </View>
        )}
      </Row>
      <LinearGradient
        colors={[colors.transparent, colors.scrim, colors.mediaBackground]}
        style={[styles.bottomBar, margins, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Stack gap="none" style={styles.caption}>
          {slide?.caption ? (
            <Text variant="bookHeading" color="onMedia" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {slide.caption}
            </Text>
          ) : null}
          {slide && (
            <Text variant="label" color="onMedia" maxFontSizeMultiplier={1.4}>
              {t('premium.tv.credit', {
                name: formatNames(slide.authorPersonId),
                date: formatDate(new Date(slide.postedAt)),
              })}
            </Text>
          )}
        </Stack>
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('premium.tv.previous')}
            {...CONTROL_COLORS}
            onPress={() => carousel.current?.prev()}
          />
          <IconButton
            icon={isPaused ? 'play-filled' : 'pause'}
            label={t(isPaused ? 'premium.tv.play' : 'premium.tv.pause')}
            {...CONTROL_COLORS}
            onPress={() => setIsPaused(!isPaused)}
          />
          <IconButton
            icon="chevron-right"
            label={t('premium.tv.next')}
            {...CONTROL_COLORS}
            onPress={() => carousel.current?.next()}
          />
        </Row>
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  topBar: { position: 'absolute', left: 0, right: 0 },
  birthday: { flexShrink: 1 },
  // In portrait orientation, `flexBasis` wraps the controls below the caption.
  caption: { flexGrow: 1, flexBasis: 260 },
  bottomBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: 56,
  },
}));
