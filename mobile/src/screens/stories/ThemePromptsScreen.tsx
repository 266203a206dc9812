import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubjectField } from '../../components/stories/SubjectField';
import { Icon, ListGroup, ListRow, QueryView, Screen } from '../../components/ui';
import { usePrompts, useStoryOverview } from '../../hooks/stories/useQuestions';
import { useSubject } from '../../hooks/stories/useSubject';
import type { ScreenProps } from '../../navigation/routes';
import { formatQuestion } from '../../utils/stories';

export function ThemePromptsScreen({ route, navigation }: ScreenProps<'ThemePrompts'>): ReactNode {
  const { t } = useTranslation();
  const { theme, subjectPersonId } = route.params;
  const subject = useSubject(subjectPersonId);
  const prompts = usePrompts();
  const answeredIds = useStoryOverview(subjectPersonId).data?.answeredPromptIds ?? [];

  return (
    <Screen title={t(`stories.themes.${theme}`)}>
      <SubjectField subject={subject} onChange={(personId) => navigation.setParams({ subjectPersonId: personId })} />
      <QueryView query={prompts}>
        {({ items }) => (
          <ListGroup>
            {items
              .filter((prompt) => prompt.theme === theme)
              .map((prompt) => {
                const isAnswered = answeredIds.includes(prompt.id);
                return (
                  <ListRow
                    key={prompt.id}
                    title={formatQuestion(prompt, subject)}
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
