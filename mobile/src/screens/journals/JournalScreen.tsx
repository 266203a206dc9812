import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JournalBody } from '../../components/journals/JournalBody';
import { JournalByline } from '../../components/journals/JournalByline';
import { MenuButton } from '../../components/shared/MenuButton';
import { ArticleSkeleton, Button, Card, HeaderAction, Notice, QueryView, Screen, Text } from '../../components/ui';
import { useDeleteJournal, useJournal } from '../../hooks/journals/useJournals';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/settings/useReportAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/text';

export function JournalScreen({ route, navigation }: ScreenProps<'Journal'>): ReactNode {
  const { t } = useTranslation();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('journal', route.params.journalId);
  const { journalId } = route.params;
  const { me, findPerson } = useDirectory();
  const query = useJournal(journalId);
  const deletion = useDeleteJournal();
  const ownJournal = query.data?.ownerId === me?.userId ? query.data : undefined;

  const deleteJournal = (): Promise<void> =>
    runConfirmed(
      { title: t('journals.deleteTitle'), message: t('journals.deleteMessage'), confirmLabel: t('common.delete') },
      () => deletion.mutateAsync({ path: { journalId } }).then(() => navigation.goBack()),
    );

  return (
    <Screen
      onRefresh={query.refetch}
      headerRight={
        ownJournal ? (
          <HeaderAction
            label={t('common.edit')}
            onPress={() => navigation.navigate('JournalEditor', { template: ownJournal.template, journal: ownJournal })}
          />
        ) : (
          query.data && <MenuButton title={query.data.title} actions={[reportAction]} />
        )
      }
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(journal) => (
          <>
            {journal.isConflictCopy && <Notice tone="celebration" icon="copy" message={t('journals.conflictNotice')} />}
            {journal.visibility === 'descendants' && (
              <Notice
                tone="memorial"
                icon="sunrise"
                message={
                  ownJournal
                    ? t('journals.visibilityHints.descendants')
                    : t('journals.leftForYou', { name: getFirstName(findPerson(journal.ownerPersonId)?.name ?? '') })
                }
              />
            )}
            <Card style={styles.page}>
              <Text variant="bookTitle">{journal.title}</Text>
              <JournalByline journal={journal} />
              <JournalBody journal={journal} />
            </Card>
            {(ownJournal || me?.isAdmin) && (
              <Button
                label={t('journals.delete')}
                variant="dangerText"
                isLoading={deletion.isPending}
                onPress={deleteJournal}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { padding: spacing.xl } });
