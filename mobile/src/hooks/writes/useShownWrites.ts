import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { convertToShownWrite, isInFamily, isShown } from '../../sync/applyWrites';
import type { ShownWrite } from '../../sync/types';
import { useRuntime } from '../useRuntime';
import { AccountContext, MembershipContext } from '../useSession';

/** The unsent writes that the open family's queries show, oldest first. Empty unless `isEnabled`. */
export function useShownWrites(isEnabled: boolean): ShownWrite[] {
  const accountId = use(AccountContext)?.id;
  const { familyId, personId = '' } = use(MembershipContext) ?? {};
  const writes = useStore(
    useRuntime().writeQueue.store,
    useShallow((state) =>
      state.writes.filter((write) => isEnabled && isInFamily(write, accountId, familyId) && isShown(write)),
    ),
  );
  return useMemo(() => writes.map((write) => convertToShownWrite(write, personId)), [writes, personId]);
}
