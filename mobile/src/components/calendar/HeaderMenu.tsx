import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/calendar/useConfirmedAction';
import { ActionSheet, HeaderAction, IconButton, type SheetAction } from '../ui';

/** Each part is false for a user who may not use it. */
interface HeaderMenuProps {
  title: string;
  onEdit: (() => void) | false;
  /** The screen closes after it. */
  deletion: { label: string; message: string; run(): Promise<unknown> } | false;
  extraAction?: SheetAction | false;
}

/** "Edit" in the header, with the rarer actions behind a menu button. */
export function HeaderMenu({ title, onEdit, deletion, extraAction = false }: HeaderMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const [isOpen, setIsOpen] = useState(false);
  const actions: (SheetAction | false)[] = [
    extraAction,
    deletion && {
      label: deletion.label,
      icon: 'trash-2',
      tone: 'danger',
      onPress: () =>
        void runConfirmed(
          { title: t('calendar.deleteTitle', { title }), message: deletion.message, confirmLabel: t('common.delete') },
          () => deletion.run().then(() => navigation.goBack()),
        ),
    },
  ];

  return (
    <>
      {onEdit && <HeaderAction label={t('common.edit')} onPress={onEdit} />}
      {actions.some(Boolean) && (
        <IconButton icon="more-horizontal" label={t('common.more')} color="primary" onPress={() => setIsOpen(true)} />
      )}
      <ActionSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />
    </>
  );
}
