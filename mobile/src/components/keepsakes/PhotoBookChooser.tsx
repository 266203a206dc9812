import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useFamilyPhotos, usePhotoBookDraft } from '../../hooks/keepsakes/useKeepsakes';
import { useFeedback } from '../../hooks/useFeedback';
import { isWithinLimit } from '../../utils/text';
import { NoPhotosState } from '../shared/NoPhotosState';
import { PHOTO_COLUMN_COUNT, PhotoChoice } from '../shared/PhotoChoice';
import {
  Button,
  Card,
  GridSkeleton,
  HeaderAction,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  SectionHeading,
  TextField,
} from '../ui';

export function PhotoBookChooser({ onChoose }: { onChoose(content: Schemas['KeepsakeContent']): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const photos = useFamilyPhotos();
  const draft = usePhotoBookDraft();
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
        numColumns={PHOTO_COLUMN_COUNT}
        ItemSeparatorComponent={null}
        header={header}
        skeleton={<GridSkeleton />}
        renderItem={({ item }) => (
          <PhotoChoice
            role="checkbox"
            photo={item.photo}
            label={item.caption || t('yearbooks.photo')}
            isSelected={mediaIds.includes(item.id)}
            position={mediaIds.indexOf(item.id) + 1}
            onPress={() => togglePhoto(item.id)}
          />
        )}
        empty={<NoPhotosState message={t('keepsakes.noPhotosMessage')} />}
      />
    </Screen>
  );
}
