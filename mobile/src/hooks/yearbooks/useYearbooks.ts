import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { useSharePdf } from '../keepsakes/useSharePdf';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';

export function useYearbooks(): ApiQuery<'listYearbooks'> {
  return useApiQuery('listYearbooks', { path: { familyId: useMembership().familyId } });
}

export function useYearbook(year: number): ApiQuery<'getYearbook'> {
  return useApiQuery('getYearbook', { path: { familyId: useMembership().familyId, year } });
}

export function useUpdateYearbook(): ApiMutation<'updateYearbook'> {
  return useApiMutation('updateYearbook', ['getYearbook', 'listYearbooks', 'previewKeepsake']);
}

export function useShareYearbook(): UseMutationResult<void, Error, Schemas['Yearbook']> {
  const { api } = useRuntime();
  const { familyId } = useMembership();
  const sharePdf = useSharePdf();
  return useMutation({
    mutationFn: async ({ title, year }) => {
      const request = { path: { familyId, year } };
      const printCheck = await api.call('checkYearbookPrint', request);
      await sharePdf(api.createDownload('downloadYearbook', request, `${title} ${year}.pdf`), printCheck);
    },
  });
}
