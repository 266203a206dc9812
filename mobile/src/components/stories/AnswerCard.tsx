import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { usePrompt } from '../../hooks/stories/useQuestions';
import { useSubject } from '../../hooks/stories/useSubject';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useWrite } from '../../hooks/useWrite';
import { getCalledName } from '../../shared/names.generated';
import { formatRelativeTime } from '../../utils/dates';
import { formatQuestion } from '../../utils/stories';
import { MediaView } from '../media/MediaView';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { MenuButton } from '../shared/MenuButton';
import { Button, Card, Row, Stack, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';

type Answer = Schemas['Answer'];

interface AnswerCardProps {
  answer: Answer;
  hasQuestion?: boolean;
  /** If true, a long answer is truncated and links to the `Answer` route. */
  isAbridged?: boolean;
  onDeleted?(): void;
}

const ABRIDGED_LENGTH = 400;
const ABRIDGED_LINE_COUNT = 7;

function AnswerMenu({ answer, onDeleted }: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('answer', answer.id);
  const { me } = useDirectory();
  const deletion = useWrite('deleteAnswer');

  const isOwn = answer.authorId === me?.userId;
  const { id: answerId, promptId, subjectPersonId } = answer;
  const subject = useDirectory().findPerson(subjectPersonId) ?? { name: answer.subjectName };

  const deleteAnswer = (): Promise<void> =>
    runConfirmed(
      { title: t('stories.deleteTitle'), message: t('stories.deleteMessage'), confirmLabel: t('common.delete') },
      () => deletion.submit({ path: { answerId } }, { summary: t('stories.deleteAnswer') }).then(onDeleted),
    );

  return (
    <MenuButton
      title={t('stories.answerTitle')}
      color="textMuted"
      actions={[
        isOwn && {
          label: t('common.edit'),
          icon: 'edit-3',
          onPress: () => navigation.navigate('AnswerEditor', { promptId, subjectPersonId, answer }),
        },
        {
          label: t('stories.readStory', { name: getCalledName(subject) }),
          icon: 'book-open',
          tone: 'memorial',
          onPress: () => navigation.navigate('Biography', { personId: subjectPersonId }),
        },
        !isOwn && reportAction,
        (isOwn || me?.isAdmin === true) && {
          label: t('common.delete'),
          icon: 'trash-2',
          tone: 'danger',
          onPress: deleteAnswer,
        },
      ]}
    />
  );
}

export function AnswerCard({ answer, hasQuestion, isAbridged, onDeleted }: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findPerson, getShortName } = useDirectory();
  const author = findPerson(answer.authorPersonId);
  const prompt = usePrompt(answer.promptId);
  // An unsent answer has no `subjectName`.
  const unsentSubject = useSubject(answer.subjectName === '' ? answer.subjectPersonId : undefined);
  const subject = {
    ...findPerson(answer.subjectPersonId),
    name: answer.subjectName || unsentSubject.name,
    isSelf: answer.subjectPersonId === answer.authorPersonId,
  };
  const details = [
    !subject.isSelf && t('stories.about', { name: getShortName(subject) }),
    formatRelativeTime(t, answer.createdAt),
  ];
  const isCut = isAbridged && answer.text.length > ABRIDGED_LENGTH;

  return (
    <Card>
      <Row gap="md">
        <Avatar person={author} size={40} />
        <Stack gap="none" grow>
          <PersonName person={author} />
          <Text variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <AnswerMenu answer={{ ...answer, subjectName: subject.name }} onDeleted={onDeleted} />
      </Row>
      {hasQuestion && prompt && <Text variant="bookHeading">{formatQuestion(prompt, subject)}</Text>}
      {answer.text !== '' && (
        <Text variant="bookBody" numberOfLines={isCut ? ABRIDGED_LINE_COUNT : undefined}>
          {answer.text}
        </Text>
      )}
      {isCut && (
        <Button
          label={t('stories.readOn')}
          size="small"
          variant="secondary"
          onPress={() => navigation.navigate('Answer', { answerId: answer.id })}
        />
      )}
      {answer.media.map((media) => (
        <MediaView key={media.id} media={media} />
      ))}
      <PendingTag resourceId={answer.id} />
    </Card>
  );
}
