import type { ReactNode } from 'react';
import type { OperationId } from '../../api/types';
import { useQueuedWrites } from '../../hooks/useWrite';
import { ListGroup } from '../ui';
import { QueuedWriteRow } from './QueuedWriteRow';

interface QueuedWriteListProps {
  operationIds: readonly OperationId[];
  /** If given, only writes whose path has one of these ids are shown. */
  resourceIds?: string[];
}

export function QueuedWriteList({ operationIds, resourceIds }: QueuedWriteListProps): ReactNode {
  const writes = useQueuedWrites().filter(
    ({ operationId, request }) =>
      operationIds.includes(operationId) &&
      (!resourceIds || Object.values(request.path ?? {}).some((id) => resourceIds.includes(String(id)))),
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
