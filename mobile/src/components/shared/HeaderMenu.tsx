import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../hooks/sheetAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { HeaderAction } from '../ui';
import { MenuButton } from './MenuButton';

/** An action prop is false if the user lacks permission for it. */
interface HeaderMenuProps {
  title: string;
  onEdit: (() => void) | false;
  /** The menu calls `navigation.goBack()` after `run` resolves. */
  deletion: { label: string; message: string; run(): Promise<unknown> } | false;
  /** Listed before `deletion`. */
  actions?: (SheetAction | false)[];
}

/** Renders an Edit button for `onEdit`, and a `MenuButton` for `actions` and `deletion`. */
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
