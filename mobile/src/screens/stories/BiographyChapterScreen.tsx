import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ChapterPage } from '../../components/stories/ChapterPage';
import { ChapterProgress } from '../../components/stories/ChapterProgress';
import { ChapterApprovals, ChapterFlags } from '../../components/stories/ChapterReviews';
import { ReviewActions } from '../../components/stories/ReviewActions';
import { ArticleSkeleton, Button, GoneState, HeaderAction, QueryScreen, Row, Screen } from '../../components/ui';
import { useBiography } from '../../hooks/stories/useBiography';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';
import { countOffers, isAwaitingApproval, listIncludedSections } from '../../utils/stories';

function ChapterView({
  biography,
  route,
  navigation,
}: ScreenProps<'BiographyChapter'> & { biography: Schemas['Biography'] }): ReactNode {
  const { t } = useTranslation();
  const { person, chapters, status, canEdit } = biography;
  const ownPersonId = useMembership().personId;
  const index = chapters.findIndex(({ theme }) => theme === route.params.theme);
  const [chapter, nextChapter] = [chapters[index], chapters[index + 1]];
  const title = t('stories.storyOf', { name: getCalledName(person) });
  if (!chapter) {
    return (
      <Screen title={title}>
        <GoneState />
      </Screen>
    );
  }

  const offerCount = countOffers(chapter);
  const isReviewable = status !== 'draft' && listIncludedSections(chapter).length > 0;
  const canApprove = isReviewable && isAwaitingApproval(chapter, ownPersonId);
  const openEditor = (): void =>
    navigation.navigate('ChapterEditor', { personId: person.id, subjectName: getCalledName(person), chapter });
  const nextButton = (
    <Button
      grow
      label={t(nextChapter ? 'stories.chapter.next' : 'stories.chapter.finish')}
      variant="secondary"
      onPress={() => (nextChapter ? navigation.setParams({ theme: nextChapter.theme }) : navigation.goBack())}
    />
  );

  return (
    // `key` resets the scroll offset for each chapter.
    <Screen
      key={chapter.theme}
      title={title}
      headerRight={canEdit && <HeaderAction label={t('common.edit')} onPress={openEditor} />}
      footer={
        isReviewable ? (
          <ReviewActions personId={person.id} chapter={chapter} nextButton={canApprove ? undefined : nextButton} />
        ) : (
          <Row>{nextButton}</Row>
        )
      }
    >
      <ChapterProgress chapters={chapters} current={chapter} />
      <ChapterFlags biography={biography} chapter={chapter} onEdit={openEditor} />
      {offerCount > 0 && (
        <Button
          label={t('stories.chapter.seeOffers', { count: offerCount })}
          icon="inbox"
          variant="secondary"
          onPress={openEditor}
        />
      )}
      <ChapterPage chapter={chapter} number={index + 1} subjectName={getCalledName(person)} />
      {isReviewable && <ChapterApprovals biography={biography} chapter={chapter} />}
      {canApprove && nextChapter && <Row>{nextButton}</Row>}
    </Screen>
  );
}

export function BiographyChapterScreen(props: ScreenProps<'BiographyChapter'>): ReactNode {
  return (
    <QueryScreen query={useBiography(props.route.params.personId)} skeleton={<ArticleSkeleton />}>
      {(biography) => <ChapterView {...props} biography={biography} />}
    </QueryScreen>
  );
}
