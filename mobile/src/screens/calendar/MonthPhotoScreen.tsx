import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../api/upload';
import { MediaImage } from '../../components/media/MediaImage';
import {
  Button,
  EmptyState,
  ErrorNotice,
  GridSkeleton,
  QueryView,
  Screen,
  SectionHeading,
  Text,
  Touchable,
} from '../../components/ui';
import { useMonthPhoto, usePhotoPosts, useSetMonthPhoto } from '../../hooks/calendar/useCalendar';
import { usePickMedia } from '../../hooks/media/usePickMedia';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatMonth } from '../../utils/monthGrid';

export function MonthPhotoScreen({ navigation, route }: ScreenProps<'MonthPhoto'>): ReactNode {
  const { t } = useTranslation();
  const { month } = route.params;
  const isChosen = useMonthPhoto(month).data?.isChosen;
  const posts = usePhotoPosts();
  const setMonthPhoto = useSetMonthPhoto(month);
  const pickMedia = usePickMedia();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>();
  const choices = (posts.data ?? [])
    .filter((post) => post.audience === 'all')
    .flatMap((post) => post.media.filter(({ kind }) => kind === 'photo').map((photo) => ({ photo, post })));

  async function choosePhoto(photo: MediaItem | null): Promise<void> {
    setIsSaving(true);
    await setMonthPhoto(photo).then(() => navigation.goBack(), setError);
    setIsSaving(false);
  }

  async function uploadPhoto(): Promise<void> {
    const [file] = await pickMedia({ source: 'library', kinds: ['photo'] });
    if (file) await choosePhoto(file);
  }

  return (
    <Screen title={formatMonth(month)}>
      <Text color="textMuted">{t('calendar.photo.explanation')}</Text>
      <ErrorNotice error={error} />
      <Button label={t('calendar.photo.upload')} icon="image" isLoading={isSaving} onPress={uploadPhoto} />
      {isChosen && (
        <Button
          label={t('calendar.photo.clear')}
          variant="outline"
          isDisabled={isSaving}
          onPress={() => choosePhoto(null)}
        />
      )}
      <SectionHeading title={t('calendar.photo.fromPosts')} />
      <QueryView isCompact query={posts} skeleton={<GridSkeleton />}>
        {() =>
          choices.length === 0 ? (
            <EmptyState
              icon="image"
              title={t('calendar.photo.emptyTitle')}
              message={t('calendar.photo.emptyMessage')}
            />
          ) : (
            <View style={styles.grid}>
              {choices.map(({ photo, post }) => (
                <Touchable
                  key={post.id + photo.id}
                  label={t('calendar.photo.choiceLabel', { date: formatDate(new Date(post.createdAt)) })}
                  disabled={isSaving}
                  onPress={() => choosePhoto(photo)}
                  style={styles.tile}
                >
                  <MediaImage media={photo} style={styles.photo} />
                </Touchable>
              ))}
            </View>
          )
        }
      </QueryView>
      {posts.hasNextPage && (
        <Button
          label={t('calendar.photo.showOlder')}
          variant="outline"
          isLoading={posts.isFetchingNextPage}
          onPress={posts.fetchNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  tile: { width: '33.33%', aspectRatio: 1, padding: 3 },
  photo: { flex: 1, borderRadius: radii.thumbnail },
});
