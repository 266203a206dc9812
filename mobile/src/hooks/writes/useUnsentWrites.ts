import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedWrite } from '../../stores/writeStore';
import { getWriteDefinition } from '../../sync/definitions';
import { listResourceIds } from '../../sync/writeOrder';
import { useRuntime } from '../useRuntime';
import { useAccount, useMembership } from '../useSession';

function useFilteredWrites(isIncluded: (write: QueuedWrite) => boolean): QueuedWrite[] {
  const accountId = useAccount().id;
  const isListed = (write: QueuedWrite): boolean =>
    write.accountId === accountId && !getWriteDefinition(write).isSilent && isIncluded(write);
  return useStore(
    useRuntime().writeQueue.store,
    useShallow(({ writes }) => writes.filter(isListed)),
  );
}

/** The account's unsent writes in all of its families, oldest first. */
export function useAccountWrites(): QueuedWrite[] {
  return useFilteredWrites(() => true);
}

/** The unsent writes of the open family and the account, and those of a family that the user has left. */
export function useUnsentWrites(): QueuedWrite[] {
  const { memberships } = useAccount();
  const openFamilyId = useMembership().familyId;
  const otherFamilyIds = memberships.map(({ familyId }) => familyId).filter((id) => id !== openFamilyId);
  return useFilteredWrites(({ familyId }) => !otherFamilyIds.includes(familyId ?? ''));
}

/** The resource's refused write if it has one, or else its oldest unsent write. */
export function usePendingWrite(resourceId: string): QueuedWrite | undefined {
  const writes = useFilteredWrites((write) => listResourceIds(write)[0] === resourceId);
  return writes.find(({ errorCode }) => errorCode) ?? writes[0];
}

/** The uploaded fraction of a write that is being sent; undefined while it waits. */
export function useWriteProgress(writeId: string): number | undefined {
  return useStore(useRuntime().writeQueue.store, ({ progress }) => progress[writeId]);
}

/** The server's id for a resource that was opened under its `createdId`. */
export function useServerId(id: string): string {
  return useStore(useRuntime().writeQueue.store, ({ serverIds }) => serverIds[id] ?? id);
}
