import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { BiographyContents } from '../../components/stories/BiographyContents';
import { BiographyCover } from '../../components/stories/BiographyCover';
import { ThemeList } from '../../components/stories/ThemeList';
import {
  Button,
  ErrorNotice,
  Notice,
  PortraitSkeleton,
  QueryScreen,
  Screen,
  SectionHeading,
} from '../../components/ui';
import { useBiography, useBiographyChange, useBiographyDownload } from '../../hooks/stories/useBiography';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';
import { listIncludedSections, type StoryTheme } from '../../utils/stories';

function BiographyView({
  biography,
  onRefresh,
}: {
  biography: Schemas['Biography'];
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const { person, status, canEdit, chapters } = biography;
  const personId = person.id;
  const reviewStart = useBiographyChange('startBiographyReview');
  const download = useBiographyDownload();
  const name = getCalledName(person);
  const readableChapters = chapters.filter((chapter) => listIncludedSections(chapter).length > 0);
  const firstChapter =
    readableChapters.find((chapter) => status === 'in_review' && chapter.status !== 'approved') ?? readableChapters[0];
  const openChapter = (theme: StoryTheme): void => navigation.navigate('BiographyChapter', { personId, theme });

  async function startReview(): Promise<void> {
    const question = {
      title: t('stories.biography.sendTitle'),
      message: t('stories.biography.sendMessage'),
      confirmLabel: t('stories.biography.sendConfirm'),
    };
    if (await confirm(question)) await reviewStart.submit({ path: { personId } });
  }

  const footer = firstChapter && (
    <>
      <ErrorNotice error={reviewStart.error} />
      {canEdit && status === 'draft' ? (
        <Button
          label={t('stories.biography.send')}
          icon="send"
          isLoading={reviewStart.isPending}
          onPress={startReview}
        />
      ) : (
        <Button
          label={t(status === 'in_review' ? 'stories.biography.review' : 'stories.biography.read')}
          icon="book-open"
          onPress={() => openChapter(firstChapter.theme)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('stories.storyOf', { name })} onRefresh={onRefresh} footer={footer}>
      <BiographyCover biography={biography} />
      {chapters.length === 0 ? (
        <Notice icon="feather" message={t('stories.biography.empty')} />
      ) : (
        <>
          <SectionHeading title={t('stories.biography.contents')} />
          <BiographyContents biography={biography} onOpen={openChapter} />
        </>
      )}
      {firstChapter && person.kind === 'placeholder' && (
        <Notice message={t('stories.biography.needsGuardian', { name })} />
      )}
      {firstChapter && (
        <Button
          label={t('stories.biography.download')}
          icon="download"
          variant="secondary"
          isLoading={download.isPending}
          onPress={() => download.mutate(person, { onError: showError })}
        />
      )}
      <SectionHeading title={t('stories.biography.addMemory')} />
      <ThemeList subjectPersonId={personId} />
    </Screen>
  );
}

export function BiographyScreen({ route }: ScreenProps<'Biography'>): ReactNode {
  const query = useBiography(route.params.personId);
  return (
    <QueryScreen query={query} skeleton={<PortraitSkeleton />}>
      {(biography) => <BiographyView biography={biography} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
