import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import type { IconName } from './Icon';
import { ListGroup, ListRow } from './List';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  /** Shown in place of the icon, such as an avatar. */
  leading?: ReactNode;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** False entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...props }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    props.onClose();
    action.onPress();
  }

  return (
    <Sheet {...props}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map((action, index) => (
            <ListRow
              key={index}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.tone}
              leading={action.leading}
              trailing={null}
              onPress={() => runAction(action)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
