import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMonthPhoto } from '../../hooks/calendar/useCalendar';
import { useTheme } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { MonthIllustration } from './MonthIllustration';

/** Renders the photo of `month` ("YYYY-MM"), or `MonthIllustration` if it has none. Fills its parent. */
export function MonthPicture({ month }: { month: string }): ReactNode {
  const { colors } = useTheme();
  const { data, isLoading } = useMonthPhoto(month);
  if (isLoading) return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.connector }]} />;
  if (!data?.photo) return <MonthIllustration month={month} />;
  return <MediaImage media={data.photo} size="display" style={StyleSheet.absoluteFill} />;
}
