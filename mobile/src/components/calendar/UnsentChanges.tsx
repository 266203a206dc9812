import type { ReactNode } from 'react';
import type { OperationId } from '../../api/types';
import { useQueuedWrites } from '../../hooks/useWrite';
import { ListGroup } from '../ui';
import { QueuedWriteRow } from '../writes/QueuedWriteRow';

interface UnsentChangesProps {
  operationIds: OperationId[];
  /** Only writes whose path has one of these ids are shown. */
  resourceIds: string[];
}

export function UnsentChanges({ operationIds, resourceIds }: UnsentChangesProps): ReactNode {
  const writes = useQueuedWrites().filter(
    ({ operationId, request }) =>
      operationIds.includes(operationId) &&
      Object.values(request.path ?? {}).some((id) => resourceIds.includes(String(id))),
  );
  if (writes.length === 0) return null;
  return (
    <ListGroup>
      {writes.map((write) => (
        <QueuedWriteRow key={write.id} write={write} />
      ))}
    </ListGroup>
  );
}
