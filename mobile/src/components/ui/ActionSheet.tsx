import type { ReactNode } from 'react';
import type { SheetAction } from '../../hooks/sheetAction';
import { ListGroup, ListRow } from './List';
import { Sheet } from './Sheet';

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
