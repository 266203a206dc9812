import type { ReactNode } from 'react';
import { useQueuedWrites } from '../../hooks/useWrite';
import { ListGroup } from '../ui';
import { QueuedWriteRow } from '../writes/QueuedWriteRow';

/** The answers or journals that wait to be sent. */
export function QueuedWrites({ operationIds }: { operationIds: string[] }): ReactNode {
  const writes = useQueuedWrites().filter((write) => operationIds.includes(write.operationId));
  if (writes.length === 0) return null;
  return (
    <ListGroup>
      {writes.map((write) => (
        <QueuedWriteRow key={write.id} write={write} />
      ))}
    </ListGroup>
  );
}
