import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useMonthPhoto } from '../../hooks/calendar/useCalendar';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { formatMonth, shiftMonth } from '../../utils/monthGrid';
import { MediaImage } from '../media/MediaImage';
import { Card, IconButton, Row, Text } from '../ui';
import { MonthIllustration } from './MonthIllustration';

const SWIPE_START_DISTANCE = 20;
const SWIPE_DISTANCE = 50;

interface MonthCardProps {
  month: string;
  onMonthChange(month: string): void;
  children: ReactNode;
}

/** The month's photo and name above its grid. The arrows and a swipe change the month. */
export function MonthCard({ month, onMonthChange, children }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const photo = useMonthPhoto(month).data?.photo;
  const showMonth = (offset: number): void => onMonthChange(shiftMonth(month, offset));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) showMonth(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Card isFlush collapsable={false}>
        <View style={styles.header}>
          {photo ? (
            <MediaImage media={photo} size="display" style={StyleSheet.absoluteFill} />
          ) : (
            <MonthIllustration month={month} />
          )}
          <IconButton
            icon="camera"
            label={t('calendar.changeMonthPhoto')}
            color="onMedia"
            background="scrim"
            size={36}
            style={styles.photoButton}
            onPress={() => navigation.navigate('MonthPhoto', { month })}
          />
          <LinearGradient colors={[colors.transparent, colors.scrim]} style={styles.caption}>
            <Row gap="none">
              <Text variant="heading" color="onMedia" aria-live="polite" style={styles.title}>
                {formatMonth(month)}
              </Text>
              <IconButton
                icon="chevron-left"
                label={t('calendar.previousMonth')}
                color="onMedia"
                onPress={() => showMonth(-1)}
              />
              <IconButton
                icon="chevron-right"
                label={t('calendar.nextMonth')}
                color="onMedia"
                onPress={() => showMonth(1)}
              />
            </Row>
          </LinearGradient>
        </View>
        {children}
      </Card>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: 160, justifyContent: 'space-between', backgroundColor: colors.primaryDark },
  photoButton: { alignSelf: 'flex-end', margin: spacing.sm },
  caption: { paddingTop: spacing.xxxl, paddingLeft: spacing.card, paddingRight: spacing.xs, paddingBottom: 2 },
  title: { flex: 1 },
}));
