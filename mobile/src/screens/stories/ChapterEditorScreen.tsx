import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import { SectionFields } from '../../components/stories/SectionFields';
import { Button, Card, ErrorNotice, FormTextField, Notice, Screen, SectionHeading } from '../../components/ui';
import { useBiography, useBiographyChange } from '../../hooks/stories/useBiography';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { buildChapterForm, diffChapter, rebaseChapterForm, type ChapterFormValues } from '../../utils/chapterEdits';

export function ChapterEditorScreen({ route, navigation }: ScreenProps<'ChapterEditor'>): ReactNode {
  const { t } = useTranslation();
  const { personId, subjectName, chapter } = route.params;
  const { theme, sections } = chapter;
  const latestChapter = useBiography(personId).data?.chapters.find((candidate) => candidate.theme === theme);
  const update = useBiographyChange('updateChapter');
  const { control, handleSubmit, formState, setValue, getValues, reset } = useForm({
    defaultValues: buildChapterForm(chapter),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const isOutdated = ['CHAPTER_CHANGED', 'NOT_FOUND'].includes(getErrorCode(update.error) ?? '');

  async function saveChapter(values: ChapterFormValues): Promise<void> {
    const body = diffChapter(chapter, values);
    if (Object.keys(body).length > 0 && !(await update.submit({ path: { personId, theme }, body }))) return;
    allowLeaving();
    navigation.goBack();
  }

  function loadLatestChapter(): void {
    if (!latestChapter) return;
    reset(rebaseChapterForm(chapter, latestChapter, getValues()), { keepDefaultValues: true });
    navigation.setParams({ chapter: latestChapter });
    update.reset();
  }

  function replaceText(index: number, text: string): void {
    setValue(`sections.${index}.text`, text, { shouldDirty: true });
    setValue(`sections.${index}.isOfferSettled`, true, { shouldDirty: true });
  }

  return (
    <Screen
      title={t('stories.editor.title')}
      footer={
        <>
          <ErrorNotice error={update.error} />
          {isOutdated && latestChapter && (
            <Button label={t('stories.editor.loadLatest')} variant="secondary" onPress={loadLatestChapter} />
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
