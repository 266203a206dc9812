import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { usePrompts } from '../../hooks/stories/useQuestions';
import { useMembership } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { Avatar } from '../people/Avatar';
import { IconButton, ListGroup, ListRow, SectionHeading } from '../ui';

/** Lists `requests`: the prompts that relatives have sent to the user. */
export function PromptRequests({ requests }: { requests: Schemas['StoryOverview']['requests'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findByUserId } = useDirectory();
  const { familyId } = useMembership();
  const prompts = usePrompts().data?.items ?? [];
  const dismissal = useWrite('dismissPromptRequests');
  if (requests.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('stories.askedOfYou')} />
      <ListGroup>
        {requests.map(({ promptId, authorId }) => (
          <ListRow
            key={`${promptId} ${authorId}`}
            title={prompts.find((prompt) => prompt.id === promptId)?.text ?? ''}
            subtitle={t('stories.askedBy', { name: findByUserId(authorId)?.name ?? t('common.someone') })}
            leading={<Avatar person={findByUserId(authorId)} />}
            onPress={() => navigation.navigate('Prompt', { promptId })}
            action={
              <IconButton
                icon="x"
                color="textMuted"
                label={t('stories.skipQuestion')}
                onPress={() => dismissal.enqueue({ path: { familyId, promptId } }, { summary: '' })}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
