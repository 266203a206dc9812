import { OPERATIONS } from '../../api/operations.generated';
import type { OperationId } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useWrite, type Write } from '../useWrite';

export function useCreateReport(): Write<'createReport'> {
  return useWrite('createReport');
}

export function useReports(): ApiQuery<'listReports'> {
  return useApiQuery('listReports', { path: { familyId: useMembership().familyId } }, { staleTime: 0 });
}

/** Invalidates every operation, because any list can contain the removed content. */
export function useResolveReport(): ApiMutation<'resolveReport'> {
  return useApiMutation('resolveReport', Object.keys(OPERATIONS) as OperationId[]);
}

/** The number of reports that wait for the user; 0 unless they are an admin. */
export function useReportCount(): number {
  const { familyId, isAdmin } = useMembership();
  const { data } = useApiQuery('listReports', { path: { familyId } }, { enabled: isAdmin });
  return isAdmin ? (data?.items.length ?? 0) : 0;
}
