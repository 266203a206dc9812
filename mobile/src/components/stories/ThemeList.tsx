import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePrompts, useStoryOverview } from '../../hooks/stories/useQuestions';
import { STORY_THEMES } from '../../utils/stories';
import { ListGroup, ListRow, ProgressBar, Row, Stack, Text } from '../ui';

/** Lists `STORY_THEMES`, each with the user's answer count for `subjectPersonId`. */
export function ThemeList({ subjectPersonId }: { subjectPersonId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompts = usePrompts().data?.items ?? [];
  const answeredIds = useStoryOverview(subjectPersonId).data?.answeredPromptIds ?? [];
  return (
    <ListGroup>
      {STORY_THEMES.map(({ theme, ...appearance }) => {
        const themePrompts = prompts.filter((prompt) => prompt.theme === theme);
        const count = themePrompts.filter((prompt) => answeredIds.includes(prompt.id)).length;
        const title = t(`stories.themes.${theme}`);
        const progress = t('stories.progress', { count, total: themePrompts.length });
        return (
          <ListRow
            key={theme}
            {...appearance}
            title={`${title}, ${progress}`}
            titleContent={
              <Stack gap="xs">
                <Row justify="space-between">
                  <Text variant="rowTitle">{title}</Text>
                  <Text variant="caption" color="textMuted">
                    {progress}
                  </Text>
                </Row>
                <View aria-hidden>
                  <ProgressBar label={progress} fraction={count / (themePrompts.length || 1)} />
                </View>
              </Stack>
            }
            onPress={() => navigation.navigate('ThemePrompts', { theme, subjectPersonId })}
          />
        );
      })}
    </ListGroup>
  );
}
