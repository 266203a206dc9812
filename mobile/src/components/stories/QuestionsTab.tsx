import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswers, usePrompts, useStoryOverview } from '../../hooks/stories/useQuestions';
import { spacing } from '../../theme';
import { CoverSkeleton, PagedList, QueryView, SectionHeading, Stack, Text } from '../ui';
import { AnswerCard } from './AnswerCard';
import { PromptRequests } from './PromptRequests';
import { ThemeList } from './ThemeList';
import { WeeklyQuestion } from './WeeklyQuestion';

export function QuestionsTab(): ReactNode {
  const { t } = useTranslation();
  const overview = useStoryOverview();
  const prompts = usePrompts();
  const answers = useAnswers();

  const refetch: typeof answers.refetch = () => {
    void overview.refetch();
    return answers.refetch();
  };

  return (
    <QueryView
      query={prompts}
      skeleton={
        <Stack style={{ padding: spacing.page }}>
          <CoverSkeleton />
        </Stack>
      }
    >
      {() => (
        <PagedList
          query={{ ...answers, refetch }}
          items={answers.data}
          renderItem={({ item }) => <AnswerCard answer={item} hasQuestion isAbridged />}
          header={
            <>
              {overview.data && <WeeklyQuestion overview={overview.data} />}
              <PromptRequests requests={overview.data?.requests ?? []} />
              <SectionHeading title={t('stories.yourStory')} />
              <ThemeList />
              <SectionHeading title={t('stories.latestAnswers')} />
            </>
          }
          empty={
            <Text color="textMuted" align="center">
              {t('stories.noAnswersYet')}
            </Text>
          }
        />
      )}
    </QueryView>
  );
}
