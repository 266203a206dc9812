import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useDraft, type Draft } from '../useDraft';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';

const ORDER_QUERIES = ['listOrders', 'getOrder'] as const;

export function useShop(): ApiQuery<'getShop'> {
  return useApiQuery('getShop', {});
}

export function useFamilyPhotos(): PagedQuery<Schemas['FamilyPhoto']> {
  return useApiPages('listFamilyPhotos', { path: { familyId: useMembership().familyId } });
}

export function useFamilyCards(): PagedQuery<Schemas['CardSummary']> {
  return useApiPages('listCards', { path: { familyId: useMembership().familyId } });
}

export function useKeepsakePreview(content: Schemas['KeepsakeContent']): ApiQuery<'previewKeepsake'> {
  return useApiQuery('previewKeepsake', { path: { familyId: useMembership().familyId }, body: { content } });
}

/** The title and the photos that are chosen for the open family's next photo book. */
export function usePhotoBookDraft(): Draft<{ title: string; mediaIds: string[] }> {
  const { familyId, familyName } = useMembership();
  return useDraft(`photoBook:${familyId}`, { title: familyName, mediaIds: [] as string[] });
}

export function useOrders(): PagedQuery<Schemas['KeepsakeOrder']> {
  return useApiPages('listOrders', {}, { isAvailableOffline: true, staleTime: 0 });
}

/** Payment happens in the browser, so `orderId` is refetched on app focus and on the server's change event. */
export function useOrder(orderId: string): ApiQuery<'getOrder'> {
  return useApiQuery('getOrder', { path: { orderId } }, { isAvailableOffline: true, staleTime: 0 });
}

export function useCreateOrder(): ApiMutation<'createOrder'> {
  return useApiMutation('createOrder', ['listOrders']);
}

export function useStartCheckout(): ApiMutation<'startCheckout'> {
  return useApiMutation('startCheckout', ORDER_QUERIES);
}

export function useCancelOrder(): ApiMutation<'cancelOrder'> {
  return useApiMutation('cancelOrder', ORDER_QUERIES);
}

export function useSharePrintFile(): UseMutationResult<void, Error, Schemas['KeepsakeOrder']> {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: ({ id, title }) =>
      services.sharing.shareDownload(
        api.createDownload('downloadPrintFile', { path: { orderId: id } }, `${title}.pdf`),
      ),
  });
}
