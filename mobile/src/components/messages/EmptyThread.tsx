import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { Avatar } from '../people/Avatar';
import { FormIntro } from '../shared/FormIntro';
import { EmptyState, Stack } from '../ui';

export function EmptyThread({ conversation }: { conversation: Schemas['Conversation'] | undefined }): ReactNode {
  const { t } = useTranslation();
  const { findPerson, getShortName } = useDirectory();
  if (!conversation) return null;
  const person = findPerson(conversation.otherPersonId);
  return (
    <Stack gap="none" justify="center" align="center" style={{ flexGrow: 1 }}>
      {conversation.kind === 'family' ? (
        <EmptyState
          icon="message-circle"
          title={t('messages.emptyFamilyTitle')}
          message={t('messages.emptyFamilyThread')}
        />
      ) : (
        <>
          <Avatar person={person} size={104} ring="surface" />
          <FormIntro
            title={t('messages.emptyDirectTitle', { name: getShortName(person) })}
            message={t('messages.emptyDirectThread')}
          />
        </>
      )}
    </Stack>
  );
}
