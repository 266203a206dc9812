import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AnswerCard } from '../../components/stories/AnswerCard';
import { AskRelativeButton } from '../../components/stories/AskRelativeButton';
import { SubjectField } from '../../components/stories/SubjectField';
import {
  ArticleSkeleton,
  Button,
  CoverSkeleton,
  EmptyState,
  GoneState,
  HeroCard,
  PagedList,
  QueryScreen,
  Screen,
  SectionHeading,
  Text,
} from '../../components/ui';
import { usePromptAnswers, usePrompt, usePrompts } from '../../hooks/stories/useQuestions';
import { useSubject } from '../../hooks/stories/useSubject';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuestion } from '../../utils/stories';

function PromptView({ prompt, route, navigation }: ScreenProps<'Prompt'> & { prompt: Schemas['Prompt'] }): ReactNode {
  const { t } = useTranslation();
  const { promptId } = route.params;
  const accountId = useAccount().id;
  const subject = useSubject(route.params.subjectPersonId);
  const { query, answers } = usePromptAnswers({ promptId, subjectPersonId: subject.isSelf ? undefined : subject.id });
  const ownAnswer = answers?.find((answer) => answer.authorId === accountId && answer.subjectPersonId === subject.id);
  const items = ownAnswer ? [ownAnswer, ...(answers ?? []).filter((answer) => answer !== ownAnswer)] : answers;

  return (
    <Screen
      layout="fixed"
      title={t(`stories.themes.${prompt.theme}`)}
      footer={
        <Button
          label={t(ownAnswer ? 'stories.editAnswer' : 'stories.writeAnswer')}
          icon="edit-3"
          variant={ownAnswer ? 'secondary' : 'primary'}
          onPress={() =>
            navigation.navigate('AnswerEditor', { promptId, subjectPersonId: subject.id, answer: ownAnswer })
          }
        />
      }
    >
      <PagedList
        query={query}
        items={items}
        renderItem={({ item }) => <AnswerCard answer={item} />}
        skeleton={<ArticleSkeleton />}
        header={
          <>
            <HeroCard>
              <Text variant="heading" color="onPrimary">
                {formatQuestion(prompt, subject)}
              </Text>
              {subject.isSelf && <AskRelativeButton prompt={prompt} />}
            </HeroCard>
            <SubjectField subject={subject} onChange={(subjectPersonId) => navigation.setParams({ subjectPersonId })} />
            {Boolean(items?.length) && <SectionHeading title={t('stories.familyAnswers')} />}
          </>
        }
        empty={<EmptyState icon="feather" title={t('stories.beFirstTitle')} message={t('stories.beFirstMessage')} />}
      />
    </Screen>
  );
}

export function PromptScreen(props: ScreenProps<'Prompt'>): ReactNode {
  const prompts = usePrompts();
  const prompt = usePrompt(props.route.params.promptId);
  return (
    <QueryScreen query={prompts} skeleton={<CoverSkeleton />}>
      {() =>
        prompt ? (
          <PromptView {...props} prompt={prompt} />
        ) : (
          <Screen>
            <GoneState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
