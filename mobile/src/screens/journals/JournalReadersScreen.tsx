import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AccessRequestCard } from '../../components/accessGrants/AccessRequestCard';
import { Avatar } from '../../components/people/Avatar';
import { FormIntro } from '../../components/shared/FormIntro';
import { Button, EmptyState, ListGroup, ListRow, PagedList, Screen } from '../../components/ui';
import { useDecideAccessGrant, useJournalReaders } from '../../hooks/accessGrants/useAccessGrants';
import { useJournal } from '../../hooks/journals/useJournals';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useBlocking } from '../../hooks/settings/useBlocking';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAccount } from '../../hooks/useSession';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import type { ScreenProps } from '../../navigation/routes';

function ReaderRow({ grant }: { grant: Schemas['AccessGrant'] }): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const runConfirmed = useConfirmedAction();
  const decision = useDecideAccessGrant();
  const { isBlocked } = useBlocking();
  const person = findPerson(grant.personId);
  const accountState = grant.hasAccount ? 'hasAccount' : 'hasNoAccount';
  const readerState = grant.isOwner && isBlocked(person?.userId) ? 'isBlocked' : accountState;
  const values = { name: grant.personName };

  const removeReader = (): Promise<void> =>
    runConfirmed(
      {
        title: t('journals.readers.removeTitle', values),
        message: t('journals.readers.removeMessage'),
        confirmLabel: t('common.remove'),
      },
      () => decision.mutateAsync({ path: { accessGrantId: grant.id }, body: { isApproved: false } }),
    );

  return (
    <ListGroup>
      <ListRow
        title={grant.personName}
        subtitle={t(`journals.readers.${readerState}`)}
        leading={<Avatar person={person ?? { name: grant.personName }} />}
        action={
          grant.isOwner && (
            <Button
              label={t('common.remove')}
              accessibilityLabel={t('journals.readers.remove', values)}
              variant="dangerText"
              size="small"
              onPress={removeReader}
            />
          )
        }
      />
    </ListGroup>
  );
}

export function JournalReadersScreen({ route }: ScreenProps<'JournalReaders'>): ReactNode {
  const { t } = useTranslation();
  const { journalId } = route.params;
  const journal = useJournal(journalId).data;
  const readers = useJournalReaders(journalId);
  const role = useAccount().id === journal?.ownerId ? 'owner' : 'reader';
  const emptyState = usePendingWrite(journalId) ? 'unsent' : 'empty';
  return (
    <Screen title={t(`journals.readers.titles.${role}`)} layout="fixed">
      <PagedList
        query={readers}
        items={readers.data}
        header={
          journal && (
            <FormIntro
              icon="sunrise"
              tone="memorial"
              title={journal.title}
              message={t(`journals.readers.introductions.${role}`)}
            />
          )
        }
        renderItem={({ item }) =>
          item.status === 'approved' ? <ReaderRow grant={item} /> : <AccessRequestCard key={item.id} grant={item} />
        }
        empty={
          <EmptyState
            icon="users"
            title={t(`journals.readers.${emptyState}.title`)}
            message={t(`journals.readers.${emptyState}.message`)}
          />
        }
      />
    </Screen>
  );
}
