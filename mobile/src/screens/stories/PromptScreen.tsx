import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerCard } from '../../components/stories/AnswerCard';
import { AskRelativeButton } from '../../components/stories/AskRelativeButton';
import { QueuedWriteList } from '../../components/writes/QueuedWriteList';
import { SubjectField } from '../../components/stories/SubjectField';
import { Button, CardSkeleton, EmptyState, HeroCard, PagedList, Row, Screen, Text } from '../../components/ui';
import { useAnswers, usePrompt } from '../../hooks/stories/useQuestions';
import { useSubject } from '../../hooks/stories/useSubject';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuestion } from '../../utils/stories';

export function PromptScreen({ route, navigation }: ScreenProps<'Prompt'>): ReactNode {
  const { t } = useTranslation();
  const { promptId } = route.params;
  const accountId = useAccount().id;
  const prompt = usePrompt(promptId);
  const subject = useSubject(route.params.subjectPersonId);
  const answers = useAnswers({ promptId, subjectPersonId: subject.isSelf ? undefined : subject.id });
  const ownAnswer = answers.data?.find(
    (answer) => answer.authorId === accountId && answer.subjectPersonId === subject.id,
  );
  const items = ownAnswer
    ? [ownAnswer, ...(answers.data ?? []).filter((answer) => answer !== ownAnswer)]
    : answers.data;

  return (
    <Screen
      layout="fixed"
      title={prompt && t(`stories.themes.${prompt.theme}`)}
      footer={
        <Button
          label={t(ownAnswer ? 'stories.editAnswer' : 'stories.writeAnswer')}
          icon="edit-3"
          variant={ownAnswer ? 'secondary' : 'primary'}
          isDisabled={!prompt}
          onPress={() =>
            navigation.navigate('AnswerEditor', { promptId, subjectPersonId: subject.id, answer: ownAnswer })
          }
        />
      }
    >
      <PagedList
        query={answers}
        items={items}
        renderItem={({ item }) => <AnswerCard answer={item} />}
        skeleton={<CardSkeleton cardCount={1} />}
        header={
          prompt && (
            <>
              <HeroCard>
                <Text variant="heading" color="onPrimary">
                  {formatQuestion(prompt, subject)}
                </Text>
                {subject.isSelf && (
                  <Row>
                    <AskRelativeButton prompt={prompt} />
                  </Row>
                )}
              </HeroCard>
              <SubjectField
                subject={subject}
                onChange={(subjectPersonId) => navigation.setParams({ subjectPersonId })}
              />
              <QueuedWriteList operationIds={['createAnswer', 'updateAnswer']} />
            </>
          )
        }
        empty={<EmptyState icon="feather" title={t('stories.beFirstTitle')} message={t('stories.beFirstMessage')} />}
      />
    </Screen>
  );
}
