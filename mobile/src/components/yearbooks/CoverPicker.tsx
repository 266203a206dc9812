import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { radii } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { Row, Sheet, Text, Touchable } from '../ui';

interface CoverPickerProps {
  photos: { photo: Schemas['Media']; caption: string }[];
  isOpen: boolean;
  onClose(): void;
  onChoose(mediaId: string): void;
}

export function CoverPicker({ photos, onChoose, ...sheetProps }: CoverPickerProps): ReactNode {
  const { t } = useTranslation();

  function choosePhoto(mediaId: string): void {
    sheetProps.onClose();
    onChoose(mediaId);
  }

  return (
    <Sheet title={t('yearbooks.changeCover')} {...sheetProps}>
      {photos.length === 0 && <Text color="textMuted">{t('yearbooks.noPhotos')}</Text>}
      <Row wrap gap="none">
        {photos.map(({ photo, caption }, index) => (
          <Touchable
            key={index}
            label={caption || t('yearbooks.photo')}
            onPress={() => choosePhoto(photo.id)}
            style={styles.cell}
          >
            <MediaImage media={photo} style={styles.photo} />
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: 3 },
  photo: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
