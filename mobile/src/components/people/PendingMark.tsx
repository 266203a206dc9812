import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import type { QueuedWrite } from '../../stores/writeStore';
import { Icon } from '../ui';
import { useWriteStatus } from '../writes/useWriteStatus';

function WriteMark({ write }: { write: QueuedWrite }): ReactNode {
  const { tag } = useWriteStatus(write);
  return (
    <View accessible role="img" aria-label={tag.label}>
      <Icon
        name={write.errorCode ? 'alert-circle' : 'clock'}
        color={write.errorCode ? 'danger' : 'textMuted'}
        size={14}
      />
    </View>
  );
}

/** `PendingTag` as an icon, for the inside of a row or a card. The profile has the tag itself. */
export function PendingMark({ resourceId }: { resourceId: string }): ReactNode {
  const write = usePendingWrite(resourceId);
  return write && <WriteMark write={write} />;
}
