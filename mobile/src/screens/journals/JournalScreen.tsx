import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JournalBody } from '../../components/journals/JournalBody';
import { JournalByline } from '../../components/journals/JournalByline';
import { MenuButton } from '../../components/shared/MenuButton';
import {
  ArticleSkeleton,
  Card,
  HeaderAction,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../components/ui';
import { PendingTag } from '../../components/writes/PendingTag';
import { useDeleteJournal, useJournal } from '../../hooks/journals/useJournals';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { ScreenProps } from '../../navigation/routes';
import { getCalledName } from '../../shared/names.generated';
import { spacing } from '../../theme';

export function JournalScreen({ route, navigation }: ScreenProps<'Journal'>): ReactNode {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('journal', route.params.journalId);
  const { journalId } = route.params;
  const { me, findPerson } = useDirectory();
  const query = useJournal(journalId);
  const deletion = useDeleteJournal();
  const ownJournal = query.data?.ownerId === me?.userId ? query.data : undefined;
  const canDelete = ownJournal !== undefined || me?.isAdmin === true;

  const deleteJournal = (): Promise<void> =>
    runConfirmed(
      { title: t('journals.deleteTitle'), message: t('journals.deleteMessage'), confirmLabel: t('common.delete') },
      () =>
        deletion.submit({ path: { journalId } }, { summary: query.data?.title ?? '' }).then(() => navigation.goBack()),
    );

  return (
    <Screen
      onRefresh={query.refetch}
      headerRight={
        query.data && (
          <>
            {ownJournal && (
              <HeaderAction
                label={t('common.edit')}
                onPress={() =>
                  navigation.navigate('JournalEditor', { template: ownJournal.template, journal: ownJournal })
                }
              />
            )}
            <MenuButton
              title={query.data.title}
              actions={[
                !ownJournal && reportAction,
                canDelete && { label: t('journals.delete'), icon: 'trash-2', tone: 'danger', onPress: deleteJournal },
              ]}
            />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(journal) => (
          <>
            {journal.isConflictCopy && <Notice tone="celebration" icon="copy" message={t('journals.conflictNotice')} />}
            {journal.visibility === 'descendants' && (
              <ListGroup>
                <ListRow
                  icon="sunrise"
                  tone="memorial"
                  title={t(`journals.readers.titles.${ownJournal ? 'owner' : 'reader'}`)}
                  subtitle={
                    ownJournal
                      ? t('journals.visibilityHints.descendants')
                      : t('journals.leftForYou', {
                          name: getCalledName(findPerson(journal.ownerPersonId) ?? { name: '' }),
                        })
                  }
                  onPress={() => navigation.navigate('JournalReaders', { journalId })}
                />
              </ListGroup>
            )}
            <Card style={styles.page}>
              <Text variant="bookTitle">{journal.title}</Text>
              <JournalByline journal={journal} />
              <PendingTag resourceId={journal.id} />
              <JournalBody journal={journal} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: spacing.xl } });
