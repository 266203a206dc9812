import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../hooks/sheetAction';
import type { ColorName } from '../../theme/themes';
import { ActionSheet, IconButton } from '../ui';

interface MenuButtonProps {
  title: string;
  actions: (SheetAction | false)[];
  /** Defaults to "primary", the colour of header actions. */
  color?: ColorName;
}

/** An icon button that opens `actions` in an `ActionSheet`. Returns null if no action applies. */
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
