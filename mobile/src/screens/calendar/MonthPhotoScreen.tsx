import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../api/upload';
import { MonthPicture } from '../../components/calendar/MonthPicture';
import { NoPhotosState } from '../../components/shared/NoPhotosState';
import { PHOTO_COLUMN_COUNT, PhotoChoice } from '../../components/shared/PhotoChoice';
import { Button, Card, GridSkeleton, PagedList, Screen, SectionHeading, Stack, Text } from '../../components/ui';
import { useMonthPhoto, useSetMonthPhoto } from '../../hooks/calendar/useCalendar';
import { useFamilyPhotos } from '../../hooks/keepsakes/useKeepsakes';
import { usePickMedia } from '../../hooks/media/usePickMedia';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatMonth } from '../../utils/monthGrid';

export function MonthPhotoScreen({ navigation, route }: ScreenProps<'MonthPhoto'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { month } = route.params;
  const monthPhoto = useMonthPhoto(month).data;
  const familyPhotos = useFamilyPhotos();
  const pickMedia = usePickMedia();
  const saving = useSetMonthPhoto(month);
  const choosePhoto = (photo: MediaItem | null): void =>
    saving.mutate(photo, { onSuccess: () => navigation.goBack(), onError: showError });

  async function uploadPhoto(): Promise<void> {
    const [file] = await pickMedia({ source: 'library', kinds: ['photo'] });
    if (file) choosePhoto(file);
  }

  const header = (
    <>
      <Card isFlush>
        <View style={styles.picture}>
          <MonthPicture month={month} />
        </View>
        <Stack style={styles.actions}>
          <Text color="textMuted" align="center">
            {t('calendar.photo.explanation')}
          </Text>
          <Button label={t('calendar.photo.upload')} icon="image" isLoading={saving.isPending} onPress={uploadPhoto} />
          {monthPhoto?.isChosen && (
            <Button
              label={t('calendar.photo.clear')}
              variant="text"
              size="small"
              isDisabled={saving.isPending}
              onPress={() => choosePhoto(null)}
            />
          )}
        </Stack>
      </Card>
      <SectionHeading title={t('calendar.photo.fromPosts')} />
    </>
  );
  return (
    <Screen title={formatMonth(month)} layout="fixed">
      <PagedList
        query={familyPhotos}
        items={familyPhotos.data}
        numColumns={PHOTO_COLUMN_COUNT}
        ItemSeparatorComponent={null}
        header={header}
        skeleton={<GridSkeleton />}
        renderItem={({ item: { photo, postedAt } }) => (
          <PhotoChoice
            role="radio"
            photo={photo}
            label={t('calendar.photo.choiceLabel', { date: formatDate(new Date(postedAt)) })}
            isSelected={photo.id === monthPhoto?.photo?.id}
            isDisabled={saving.isPending}
            onPress={() => choosePhoto(photo)}
          />
        )}
        empty={<NoPhotosState message={t('calendar.photo.emptyMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { height: 168 },
  actions: { padding: spacing.card },
});
