import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, spacing, useIsScreenShort, useTheme } from '../../theme';
import { formatMonth, shiftMonth } from '../../utils/monthGrid';
import { Card, IconButton, Row, Text } from '../ui';
import { MonthPicture } from './MonthPicture';

const SWIPE_START_DISTANCE = 20;
const SWIPE_DISTANCE = 50;
/** The scrim is at full opacity behind the month name, for 4.5:1 contrast of white text on a white photo. */
const SCRIM_STOPS = [0, 0.6] as const;

interface MonthCardProps {
  month: string;
  onMonthChange(month: string): void;
  children: ReactNode;
}

/** Renders the picture and name of `month` above `children`. The arrows and a swipe call `onMonthChange`. */
export function MonthCard({ month, onMonthChange, children }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isScreenShort = useIsScreenShort();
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
        <View style={[styles.header, isScreenShort && styles.shortHeader]}>
          <MonthPicture month={month} />
          <IconButton
            icon="camera"
            label={t('calendar.changeMonthPhoto')}
            color="onMedia"
            background="scrim"
            size={36}
            style={styles.photoButton}
            onPress={() => navigation.navigate('MonthPhoto', { month })}
          />
          <LinearGradient colors={[colors.transparent, colors.scrim]} locations={SCRIM_STOPS} style={styles.caption}>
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
  header: { minHeight: 168, justifyContent: 'space-between', backgroundColor: colors.primaryDark },
  shortHeader: { minHeight: 132 },
  photoButton: { alignSelf: 'flex-end', margin: spacing.sm },
  caption: { paddingTop: spacing.lg, paddingLeft: spacing.card, paddingRight: spacing.xs, paddingBottom: 2 },
  title: { flex: 1 },
}));
