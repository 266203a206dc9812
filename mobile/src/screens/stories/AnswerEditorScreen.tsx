import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import type { MediaItem } from '../../api/upload';
import { PhotoField } from '../../components/media/PhotoField';
import { VoiceRecorder } from '../../components/media/VoiceRecorder';
import {
  Button,
  Card,
  CharacterCounter,
  ErrorNotice,
  QueryView,
  Row,
  Screen,
  SectionHeading,
  SkeletonBlock,
  Text,
  TextField,
} from '../../components/ui';
import { useIsRecording, useSaveAfterRecording } from '../../hooks/media/activeRecording';
import {
  useCreateAnswer,
  useEditAnswer,
  usePrompt,
  usePrompts,
  type AnswerBody,
} from '../../hooks/stories/useQuestions';
import { useSubject } from '../../hooks/stories/useSubject';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuestion } from '../../utils/stories';
import { isWithinLimit } from '../../utils/text';

interface AnswerDraft {
  text: string;
  photo: MediaItem | null;
  recording: MediaItem | null;
  /** The answer as the draft started, so that saving a restored draft sends only its own changes. */
  openedBody?: AnswerBody;
}

export function AnswerEditorScreen({ route, navigation }: ScreenProps<'AnswerEditor'>): ReactNode {
  const { t } = useTranslation();
  const { promptId, subjectPersonId, answer } = route.params;
  const { familyId } = useMembership();
  const prompt = usePrompt(promptId);
  const subject = useSubject(subjectPersonId);
  const creation = useCreateAnswer();
  const isRecording = useIsRecording();
  const findMedia = (kind: MediaItem['kind']): MediaItem | null =>
    answer?.media.find((item) => item.kind === kind) ?? null;
  const currentBody = { text: answer?.text ?? '', mediaIds: answer?.media.map(({ id }) => id) ?? [] };
  const draft = useDraft<AnswerDraft>(`answer:${answer?.id ?? `${promptId}:${subjectPersonId}`}`, {
    text: answer?.text ?? '',
    photo: findMedia('photo'),
    recording: findMedia('audio'),
    openedBody: currentBody,
  });
  const update = useEditAnswer(answer?.id ?? '', draft.value.openedBody ?? currentBody);

  const { text, photo, recording } = draft.value;
  const media = [photo, recording].filter((item) => item !== null);
  const isTooLong = !isWithinLimit(text, LIMITS.answerLength);

  async function saveAnswer(): Promise<void> {
    const content = { text, mediaIds: media.map((item) => item.id) };
    const details = { summary: text || (prompt?.heading ?? ''), media };
    const submission = answer
      ? update.save(content, details)
      : creation.submit({ path: { familyId }, body: { ...content, promptId, subjectPersonId } }, details);
    if ((await submission.catch(() => null)) === null) return;
    draft.clear();
    navigation.goBack();
  }

  const saveAfterRecording = useSaveAfterRecording(saveAnswer);

  return (
    <Screen
      title={t('stories.yourAnswer')}
      footer={
        <>
          <ErrorNotice error={creation.error ?? update.error} />
          <Row wrap gap="none" justify="space-between">
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              color={isTooLong ? 'danger' : 'textMuted'}
              role={isTooLong ? 'alert' : undefined}
            >
              {isTooLong
                ? t('stories.tooLongToSave')
                : t(draft.isSaved ? 'stories.draftSaved' : 'stories.visibleToFamily')}
            </Text>
            <CharacterCounter text={text} limit={LIMITS.answerLength} />
          </Row>
          <Button
            label={t('stories.saveAnswer')}
            isDisabled={isTooLong || (text.trim() === '' && media.length === 0 && !isRecording)}
            isLoading={creation.isPending || update.isPending}
            onPress={saveAfterRecording}
          />
        </>
      }
    >
      <Card>
        <QueryView isCompact query={usePrompts()} skeleton={<SkeletonBlock width="80%" height={24} />}>
          {() => prompt && <Text variant="bookHeading">{formatQuestion(prompt, subject)}</Text>}
        </QueryView>
        <TextField
          label={t('stories.yourAnswer')}
          placeholder={t('stories.answerPlaceholder')}
          isLabelHidden
          multiline
          textVariant="bookBody"
          style={styles.input}
          value={text}
          onChangeText={(value) => draft.update({ text: value })}
        />
      </Card>
      <SectionHeading title={t('stories.recordingHeading')} />
      <Card>
        <VoiceRecorder
          value={recording}
          onChange={(file) => draft.update({ recording: file })}
          maxSeconds={LIMITS.voiceNoteSeconds}
        />
      </Card>
      <PhotoField
        label={t('stories.photoLabel')}
        aspectRatio={photo ? 1.5 : 3}
        value={photo}
        onChange={(file) => draft.update({ photo: file })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
