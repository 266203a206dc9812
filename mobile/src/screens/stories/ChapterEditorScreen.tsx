import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { SectionFields } from '../../components/stories/SectionFields';
import {
  Button,
  Card,
  ErrorNotice,
  FormTextField,
  Notice,
  Row,
  Screen,
  SectionHeading,
  Text,
} from '../../components/ui';
import { useBiography, useBiographyChange } from '../../hooks/stories/useBiography';
import { useChapterForm } from '../../hooks/stories/useChapterForm';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { diffChapter, type ChapterFormValues } from '../../utils/chapterEdits';

interface ChapterEditorProps extends ScreenProps<'ChapterEditor'> {
  chapter: Schemas['BiographyChapter'];
  onLoadChapter(chapter: Schemas['BiographyChapter']): void;
}

function ChapterEditor({ route, navigation, chapter, onLoadChapter }: ChapterEditorProps): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { personId, subjectName } = route.params;
  const { theme, sections } = chapter;
  const latestChapter = useBiography(personId).data?.chapters.find((candidate) => candidate.theme === theme);
  const update = useBiographyChange('updateChapter');
  const { form, hasDraft, clearDraft } = useChapterForm(personId, chapter);
  const { control, handleSubmit, setValue } = form;
  const isOutdated = ['CHAPTER_CHANGED', 'NOT_FOUND'].includes(getErrorCode(update.error) ?? '');

  async function saveChapter(values: ChapterFormValues): Promise<void> {
    const body = diffChapter(chapter, values);
    if (Object.keys(body).length > 0 && !(await update.submit({ path: { personId, theme }, body }))) return;
    clearDraft();
    navigation.goBack();
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearDraft();
    navigation.goBack();
  }

  function replaceText(index: number, text: string): void {
    setValue(`sections.${index}.text`, text);
    setValue(`sections.${index}.isOfferSettled`, true);
  }

  return (
    <Screen
      title={t('stories.editor.title')}
      footer={
        <>
          <ErrorNotice error={update.error} />
          {isOutdated && latestChapter && (
            <Button
              label={t('stories.editor.loadLatest')}
              variant="secondary"
              onPress={() => onLoadChapter(latestChapter)}
            />
          )}
          {hasDraft && (
            <Row wrap gap="none" justify="space-between">
              <Text variant="caption" maxFontSizeMultiplier={1.3} color="textMuted">
                {t('stories.draftSaved')}
              </Text>
              <Button label={t('stories.editor.discardDraft')} size="small" variant="text" onPress={discardDraft} />
            </Row>
          )}
          <Button label={t('common.save')} isLoading={update.isPending} onPress={handleSubmit(saveChapter)} />
        </>
      }
    >
      {chapter.reviews.length > 0 && <Notice tone="celebration" message={t('stories.editor.approvalsNotice')} />}
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('stories.editor.titleLabel')}
          isRequired
          limit={LIMITS.titleLength}
        />
      </Card>
      <SectionHeading title={t('stories.editor.sectionsHeading')} />
      {sections.map((section, index) => (
        <SectionFields
          key={section.answerId}
          control={control}
          index={index}
          section={section}
          subjectName={subjectName}
          onReplaceText={(text) => replaceText(index, text)}
        />
      ))}
    </Screen>
  );
}

export function ChapterEditorScreen(props: ScreenProps<'ChapterEditor'>): ReactNode {
  const [{ chapter, loadCount }, setLoaded] = useState({ chapter: props.route.params.chapter, loadCount: 0 });
  return (
    <ChapterEditor
      key={loadCount}
      {...props}
      chapter={chapter}
      onLoadChapter={(latestChapter) => setLoaded({ chapter: latestChapter, loadCount: loadCount + 1 })}
    />
  );
}
