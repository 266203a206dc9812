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
  reset(): void;
  isPending: boolean;
  error: Error | null;
}

export function useBiographies(): ApiQuery<'listBiographies'> {
  return useApiQuery('listBiographies', { path: { familyId: useMembership().familyId } }, { isAvailableOffline: true });
}

export function useBiography(personId: string): ApiQuery<'getBiography'> {
  return useApiQuery('getBiography', { path: { personId } }, { isAvailableOffline: true });
}

/** These changes are not queued, because each depends on the chapter's present text or reviews. */
export function useBiographyChange<Id extends ChangeOperation>(operationId: Id): BiographyChange<Id> {
  const { mutateAsync, reset, isPending, error } = useApiMutation(operationId, ['getBiography', 'listBiographies']);

  async function submit(request: ApiRequest<Id>): Promise<boolean> {
    return (await mutateAsync(request).catch(() => undefined)) !== undefined;
  }

  return { submit, reset, isPending, error };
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
