import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../hooks/sheetAction';
import type { ColorName } from '../../theme/themes';
import { ActionSheet, IconButton } from '../ui';

interface MenuButtonProps {
  title: string;
  actions: (SheetAction | false)[];
  /** The default suits a header. */
  color?: ColorName;
}

/** The "more" button and its sheet. Renders nothing when no action applies. */
export function MenuButton({ title, actions, color = 'primary' }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="more-horizontal" label={t('common.more')} color={color} onPress={() => setIsOpen(true)} />
      <ActionSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />
    </>
  );
}
