import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { LIMITS } from '../../api/limits.generated';
import { SectionFields, type ChapterFormValues } from '../../components/stories/SectionFields';
import { Button, Card, ErrorNotice, FormTextField, Notice, Screen, SectionHeading } from '../../components/ui';
import { useBiography, useBiographyChange } from '../../hooks/stories/useBiography';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';

export function ChapterEditorScreen({ route, navigation }: ScreenProps<'ChapterEditor'>): ReactNode {
  const { t } = useTranslation();
  const { personId, subjectName, chapter } = route.params;
  const { theme, title, sections } = chapter;
  const latestChapter = useBiography(personId).data?.chapters.find((candidate) => candidate.theme === theme);
  const update = useBiographyChange('updateChapter', personId);
  const { control, handleSubmit, formState, setValue } = useForm<ChapterFormValues>({
    defaultValues: {
      title,
      sections: sections.map(({ answerId, state, text }) => ({ answerId, text, isIncluded: state === 'included' })),
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  // After CHAPTER_CHANGED the user has seen the conflict, so the next save overwrites the other change.
  const isOverwriting = getErrorCode(update.error) === 'CHAPTER_CHANGED';

  async function saveChapter(values: ChapterFormValues): Promise<void> {
    const { revision, sections: currentSections } = (isOverwriting && latestChapter) || chapter;
    const existing = values.sections.filter(({ answerId }) =>
      currentSections.some((section) => section.answerId === answerId),
    );
    if (
      !(await update.submit({ path: { personId, theme }, body: { title: values.title, sections: existing, revision } }))
    )
      return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('stories.editor.title')}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <Button
            label={t(isOverwriting ? 'stories.editor.saveAnyway' : 'common.save')}
            isLoading={update.isPending}
            onPress={handleSubmit(saveChapter)}
          />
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
          onReplaceText={(text) => setValue(`sections.${index}.text`, text, { shouldDirty: true })}
        />
      ))}
    </Screen>
  );
}
