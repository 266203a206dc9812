import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useFamilyPhotos } from '../../hooks/keepsakes/useKeepsakes';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useSession';
import { radii, spacing, useTheme } from '../../theme';
import { isWithinLimit } from '../../utils/text';
import { MediaImage } from '../media/MediaImage';
import {
  Button,
  Card,
  EmptyState,
  GridSkeleton,
  HeaderAction,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  SectionHeading,
  Text,
  TextField,
  Touchable,
  useFeedback,
} from '../ui';

const COLUMN_COUNT = 3;

interface PhotoOptionProps {
  photo: Schemas['FamilyPhoto'];
  /** Its place in the book, from 1; 0 if it is not chosen. */
  position: number;
  onToggle(): void;
}

function PhotoOption({ photo, position, onToggle }: PhotoOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSelected = position > 0;
  return (
    <Touchable
      role="checkbox"
      label={photo.caption || t('yearbooks.photo')}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.option}
    >
      <MediaImage media={photo.photo} style={styles.photo} />
      <View
        style={[
          styles.mark,
          { borderColor: colors.onMedia, backgroundColor: colors[isSelected ? 'primary' : 'scrim'] },
        ]}
      >
        {isSelected && (
          <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {position}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function PhotoBookChooser({ onChoose }: { onChoose(content: Schemas['KeepsakeContent']): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { familyId, familyName } = useMembership();
  const photos = useFamilyPhotos();
  const draft = useDraft(`photoBook:${familyId}`, { title: familyName, mediaIds: [] as string[] });
  const { title, mediaIds } = draft.value;
  const hasTitle = title.trim() !== '';

  function togglePhoto(id: string): void {
    if (mediaIds.includes(id)) draft.update({ mediaIds: mediaIds.filter((mediaId) => mediaId !== id) });
    else if (mediaIds.length < LIMITS.photoBookPhotoCount) draft.update({ mediaIds: [...mediaIds, id] });
    else showToast(t('keepsakes.photoLimit', { limit: LIMITS.photoBookPhotoCount }));
  }

  const header = (
    <>
      <ListGroup>
        <ListRow
          title={t('keepsakes.printYearbook')}
          subtitle={t('keepsakes.printYearbookHint')}
          icon="book"
          tone="celebration"
          onPress={() => navigation.navigate('Yearbooks')}
        />
      </ListGroup>
      <Card>
        <TextField
          label={t('keepsakes.bookTitle')}
          value={title}
          limit={LIMITS.nameLength}
          error={hasTitle ? undefined : t('common.required')}
          onChangeText={(value) => draft.update({ title: value })}
        />
      </Card>
      <SectionHeading title={t('keepsakes.choosePhotos')} />
    </>
  );
  return (
    <Screen
      title={t('keepsakes.products.photoBook.name')}
      layout="fixed"
      headerRight={
        mediaIds.length > 0 && (
          <HeaderAction label={t('keepsakes.clear')} onPress={() => draft.update({ mediaIds: [] })} />
        )
      }
      footer={
        <Button
          label={t('keepsakes.previewPhotos', { count: mediaIds.length })}
          isDisabled={mediaIds.length === 0 || !hasTitle || !isWithinLimit(title, LIMITS.nameLength)}
          onPress={() => onChoose({ source: 'photos', title, mediaIds })}
        />
      }
    >
      <PagedList
        query={photos}
        items={photos.data}
        extraData={mediaIds}
        numColumns={COLUMN_COUNT}
        ItemSeparatorComponent={null}
        header={header}
        skeleton={<GridSkeleton />}
        renderItem={({ item }) => (
          <PhotoOption photo={item} position={mediaIds.indexOf(item.id) + 1} onToggle={() => togglePhoto(item.id)} />
        )}
        empty={
          <EmptyState icon="image" title={t('keepsakes.noPhotosTitle')} message={t('keepsakes.noPhotosMessage')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { padding: 3 },
  photo: { aspectRatio: 1, borderRadius: radii.thumbnail },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
