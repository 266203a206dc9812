import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGedcomImports } from '../../hooks/gedcom/useGedcom';
import { useDirectory } from '../../hooks/people/useDirectory';
import { usePeopleMutation } from '../../hooks/people/usePeople';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { formatRelativeTime } from '../../utils/dates';
import { Button, ListGroup, ListRow, SectionHeading } from '../ui';

export function ImportHistory(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const { me, findByUserId } = useDirectory();
  const imports = useGedcomImports().data?.items ?? [];
  const undo = usePeopleMutation('undoGedcomImport');

  async function undoImport(gedcomImportId: string): Promise<void> {
    const question = {
      title: t('gedcom.undoTitle'),
      message: t('gedcom.undoMessage'),
      confirmLabel: t('gedcom.undoConfirm'),
    };
    await runConfirmed(question, () =>
      undo.mutateAsync({ path: { gedcomImportId } }).then(() => showToast(t('gedcom.undone'))),
    );
  }

  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('gedcom.historyHeading')} />
      <ListGroup>
        {imports.map(({ id, createdBy, committedAt, addedPersonCount }) => (
          <ListRow
            key={id}
            icon="users"
            tone="success"
            title={t('gedcom.addedCount', { count: addedPersonCount })}
            subtitle={`${findByUserId(createdBy)?.name ?? t('common.someone')} · ${formatRelativeTime(t, committedAt)}`}
            action={
              (me?.isAdmin || me?.userId === createdBy) && (
                <Button
                  label={t('gedcom.undo')}
                  size="small"
                  variant="dangerText"
                  isLoading={undo.isPending && undo.variables.path.gedcomImportId === id}
                  onPress={() => undoImport(id)}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
