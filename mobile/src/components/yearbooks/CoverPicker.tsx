import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { PhotoChoice } from '../shared/PhotoChoice';
import { Row, Sheet } from '../ui';

interface CoverPickerProps {
  photos: { photo: Schemas['Media']; caption: string }[];
  coverMediaId: string | undefined;
  isOpen: boolean;
  onClose(): void;
  onChoose(mediaId: string): void;
}

export function CoverPicker({ photos, coverMediaId, onChoose, ...sheetProps }: CoverPickerProps): ReactNode {
  const { t } = useTranslation();

  function choosePhoto(mediaId: string): void {
    sheetProps.onClose();
    onChoose(mediaId);
  }

  return (
    <Sheet title={t('yearbooks.changeCover')} {...sheetProps}>
      <Row wrap gap="none" role="radiogroup">
        {photos.map(({ photo, caption }, index) => (
          <View key={index} style={{ width: '33.33%' }}>
            <PhotoChoice
              role="radio"
              photo={photo}
              label={caption || t('yearbooks.photo')}
              isSelected={photo.id === coverMediaId}
              onPress={() => choosePhoto(photo.id)}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}
