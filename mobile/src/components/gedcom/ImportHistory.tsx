import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGedcomImports } from '../../hooks/gedcom/useGedcom';
import { useDirectory } from '../../hooks/people/useDirectory';
import { formatRelativeTime } from '../../utils/dates';
import { Button, ListGroup, ListRow, SectionHeading } from '../ui';

export function ImportHistory(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me, findByUserId } = useDirectory();
  const imports = useGedcomImports().data?.items ?? [];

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
                  onPress={() => navigation.navigate('GedcomUndo', { gedcomImportId: id })}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
