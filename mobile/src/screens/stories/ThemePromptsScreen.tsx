import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/shared/FormIntro';
import { SubjectField } from '../../components/stories/SubjectField';
import { ArticleSkeleton, Icon, ListGroup, ListRow, QueryView, Screen, Text } from '../../components/ui';
import { usePrompts, useStoryOverview } from '../../hooks/stories/useQuestions';
import { useSubject } from '../../hooks/stories/useSubject';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuestion, STORY_THEMES } from '../../utils/stories';

export function ThemePromptsScreen({ route, navigation }: ScreenProps<'ThemePrompts'>): ReactNode {
  const { t } = useTranslation();
  const { theme, subjectPersonId } = route.params;
  const subject = useSubject(subjectPersonId);
  const { icon, tone } = STORY_THEMES.find((entry) => entry.theme === theme) ?? {};
  const prompts = usePrompts();
  const answeredIds = useStoryOverview(subjectPersonId).data?.answeredPromptIds ?? [];

  return (
    <Screen title={t(`stories.themes.${theme}`)}>
      <FormIntro
        icon={icon}
        tone={tone}
        title={t('stories.pickQuestion')}
        message={t(`stories.themeIntros.${theme}`)}
      />
      <SubjectField subject={subject} onChange={(personId) => navigation.setParams({ subjectPersonId: personId })} />
      <QueryView isCompact query={prompts} skeleton={<ArticleSkeleton />}>
        {({ items }) => (
          <ListGroup>
            {items
              .filter((prompt) => prompt.theme === theme)
              .map((prompt) => {
                const question = formatQuestion(prompt, subject);
                const isAnswered = answeredIds.includes(prompt.id);
                return (
                  <ListRow
                    key={prompt.id}
                    title={question}
                    titleContent={<Text variant="bookBody">{question}</Text>}
                    subtitle={isAnswered ? t('stories.answered') : undefined}
                    trailing={isAnswered ? <Icon name="check-circle" color="success" /> : undefined}
                    onPress={() => navigation.navigate('Prompt', { promptId: prompt.id, subjectPersonId })}
                  />
                );
              })}
          </ListGroup>
        )}
      </QueryView>
    </Screen>
  );
}
