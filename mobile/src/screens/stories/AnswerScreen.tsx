import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerCard } from '../../components/stories/AnswerCard';
import { ArticleSkeleton, Button, QueryView, Screen } from '../../components/ui';
import { useAnswer } from '../../hooks/stories/useQuestions';
import type { ScreenProps } from '../../navigation/routes';

export function AnswerScreen({ route, navigation }: ScreenProps<'Answer'>): ReactNode {
  const { t } = useTranslation();
  const query = useAnswer(route.params.answerId);
  return (
    <Screen title={t('stories.answerTitle')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(answer) => (
          <>
            <AnswerCard answer={answer} hasQuestion onDeleted={() => navigation.goBack()} />
            <Button
              label={t('stories.seeAllAnswers')}
              variant="secondary"
              onPress={() => navigation.navigate('Prompt', { promptId: answer.promptId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
