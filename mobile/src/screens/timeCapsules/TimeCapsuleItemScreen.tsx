import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { LocalFile } from '../../api/upload';
import { PhotoField } from '../../components/media/PhotoField';
import { VideoRecorder } from '../../components/media/VideoRecorder';
import { VoiceRecorder } from '../../components/media/VoiceRecorder';
import { CapsuleAddressee } from '../../components/timeCapsules/CapsuleAddressee';
import { Button, Card, ErrorNotice, Screen, TextField } from '../../components/ui';
import { useIsRecording, useSaveAfterRecording } from '../../hooks/media/activeRecording';
import { getItemDraftName } from '../../hooks/timeCapsules/useItemDrafts';
import { useSaveCapsuleItem, useTimeCapsule, type CapsuleItemContent } from '../../hooks/timeCapsules/useTimeCapsules';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/routes';
import { isWithinLimit } from '../../utils/text';

/** Keeps a recording's size under the upload limit. */
const MAX_VIDEO_SECONDS = 120;
const LETTER_HEIGHT = 320;

export function TimeCapsuleItemScreen({ navigation, route }: ScreenProps<'TimeCapsuleItem'>): ReactNode {
  const { t } = useTranslation();
  const { timeCapsuleId, kind, item } = route.params;
  const draft = useDraft<CapsuleItemContent>(
    getItemDraftName(timeCapsuleId, item?.id ?? kind),
    item ?? { text: '', media: null },
  );
  const capsule = useTimeCapsule(timeCapsuleId).data;
  const saving = useSaveCapsuleItem(timeCapsuleId, item);
  const { text, media } = draft.value;
  const isLetter = kind === 'letter';
  const isRecording = useIsRecording();
  const canSave =
    (isLetter ? text.trim() !== '' : media !== null || isRecording) && isWithinLimit(text, LIMITS.capsuleLetterLength);
  const mediaField = { value: media, onChange: (file: LocalFile | null) => draft.update({ media: file }) };
  const selectTextKind = (): void => navigation.setParams({ kind: 'letter' });

  function saveItem(): void {
    saving.save(draft.value).then(
      () => {
        draft.clear();
        navigation.goBack();
      },
      () => undefined,
    );
  }

  const saveAfterRecording = useSaveAfterRecording(saveItem);

  return (
    <Screen
      title={t(`timeCapsules.kinds.${kind}`)}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t(item ? 'common.save' : 'timeCapsules.addItem')}
            isDisabled={!canSave}
            isLoading={saving.isPending}
            onPress={saveAfterRecording}
          />
        </>
      }
    >
      {capsule && <CapsuleAddressee capsule={capsule} />}
      {!isLetter && (
        <Card>
          {kind === 'photo' && <PhotoField label={t('timeCapsules.kinds.photo')} aspectRatio={4 / 3} {...mediaField} />}
          {kind === 'audio' && (
            <VoiceRecorder maxSeconds={LIMITS.voiceNoteSeconds} onWriteInstead={selectTextKind} {...mediaField} />
          )}
          {kind === 'video' && (
            <VideoRecorder maxSeconds={MAX_VIDEO_SECONDS} onWriteInstead={selectTextKind} {...mediaField} />
          )}
        </Card>
      )}
      <Card>
        <TextField
          label={t(isLetter ? 'timeCapsules.letterLabel' : 'timeCapsules.captionLabel')}
          placeholder={isLetter ? t('timeCapsules.letterPlaceholder') : undefined}
          multiline
          textVariant="bookBody"
          limit={LIMITS.capsuleLetterLength}
          value={text}
          onChangeText={(value) => draft.update({ text: value })}
          style={isLetter && { minHeight: LETTER_HEIGHT }}
        />
      </Card>
    </Screen>
  );
}
