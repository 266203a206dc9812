import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiRequest, Schemas } from '../../api/types';
import { useSharePdf } from '../keepsakes/useSharePdf';
import { useApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';

type ChangeOperation = 'startBiographyReview' | 'updateChapter' | 'reviewChapter' | 'dismissChapterFlags';

interface BiographyChange<Id extends ChangeOperation> {
  /** Resolves to true if the server accepted `request`. */
  submit(request: ApiRequest<Id>): Promise<boolean>;
  isPending: boolean;
  error: Error | null;
}

export function useBiographies(): ApiQuery<'listBiographies'> {
  return useApiQuery('listBiographies', { path: { familyId: useMembership().familyId } }, { isAvailableOffline: true });
}

export function useBiography(personId: string): ApiQuery<'getBiography'> {
  return useApiQuery('getBiography', { path: { personId } }, { isAvailableOffline: true });
}

/** Writes the response to the biography's query cache, because the next change requires its new revisions. */
export function useBiographyChange<Id extends ChangeOperation>(operationId: Id, personId: string): BiographyChange<Id> {
  const { queryClient } = useRuntime();
  const { mutateAsync, isPending, error } = useApiMutation(operationId, ['getBiography', 'listBiographies']);

  async function submit(request: ApiRequest<Id>): Promise<boolean> {
    const biography = await mutateAsync(request).catch(() => undefined);
    if (biography) queryClient.setQueryData(['getBiography', { path: { personId } }], biography);
    return biography !== undefined;
  }

  return { submit, isPending, error };
}

export function useBiographyDownload(): UseMutationResult<void, Error, Schemas['Person']> {
  const { api } = useRuntime();
  const sharePdf = useSharePdf();
  return useMutation({
    mutationFn: async ({ id }) => {
      const request = { path: { personId: id } };
      const printCheck = await api.call('checkBiographyPrint', request);
      await sharePdf(api.createDownload('downloadBiography', request, 'life-story.pdf'), printCheck);
    },
  });
}
