import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../hooks/sheetAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { HeaderAction } from '../ui';
import { MenuButton } from './MenuButton';

/** Each part is false for a user who may not use it. */
interface HeaderMenuProps {
  title: string;
  onEdit: (() => void) | false;
  /** The screen closes after it. */
  deletion: { label: string; message: string; run(): Promise<unknown> } | false;
  /** Listed before the deletion. */
  actions?: (SheetAction | false)[];
}

/** "Edit" in the header, with the rarer actions behind a menu button. */
export function HeaderMenu({ title, onEdit, deletion, actions = [] }: HeaderMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();

  const deleteAction: SheetAction | false = deletion && {
    label: deletion.label,
    icon: 'trash-2',
    tone: 'danger',
    onPress: () =>
      void runConfirmed(
        { title: t('calendar.deleteTitle', { title }), message: deletion.message, confirmLabel: t('common.delete') },
        () => deletion.run().then(() => navigation.goBack()),
      ),
  };

  return (
    <>
      {onEdit && <HeaderAction label={t('common.edit')} onPress={onEdit} />}
      <MenuButton title={title} actions={[...actions, deleteAction]} />
    </>
  );
}
