import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { usePrompt } from '../../hooks/stories/useQuestions';
import { AvatarStack } from '../people/Avatar';
import { Button, HeroCard, Row, Stack, Text } from '../ui';

export function WeeklyQuestion({ overview }: { overview: Schemas['StoryOverview'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findPerson } = useDirectory();
  const { weeklyPromptId: promptId, weeklyAuthorPersonIds: authorIds } = overview;
  const prompt = usePrompt(promptId);
  const isAnswered = overview.answeredPromptIds.includes(promptId);
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="overline" color="onPrimary">
          {t('stories.weeklyQuestion')}
        </Text>
        <Text variant="heading" color="onPrimary">
          {prompt?.text}
        </Text>
      </Stack>
      <Row wrap>
        <Row style={styles.authors}>
          {authorIds.length > 0 && <AvatarStack people={authorIds.map(findPerson)} size={32} limit={3} />}
          <Text variant="label" color="onPrimary">
            {t('stories.answeredCount', { count: authorIds.length })}
          </Text>
        </Row>
        <Button
          label={t(isAnswered ? 'stories.readAnswers' : 'stories.answer')}
          icon={isAnswered ? 'book-open' : 'edit-3'}
          size="small"
          variant="outline"
          style={styles.button}
          onPress={() => navigation.navigate('Prompt', { promptId })}
        />
      </Row>
    </HeroCard>
  );
}

// The button keeps its own width beside the authors, and fills the line when it wraps below them.
const styles = StyleSheet.create({ authors: { flexGrow: 100 }, button: { flexGrow: 1 } });
