import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { invalidateOperations } from '../../api/queryClient';
import type { OperationId } from '../../api/types';
import type { MediaItem } from '../../api/upload';
import { listPathIds } from '../../sync/requestIds';
import { getDeviceTimeZone, toCalendarDate } from '../../utils/dates';
import { formatMonth } from '../../utils/monthGrid';
import { addCalendarDays, type DateRange } from '../../utils/schedule';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRuntime } from '../useRuntime';
import { useMembership } from '../useSession';
import { useWrite } from '../useWrite';
import { useUnsentWrites } from '../writes/useUnsentWrites';

const UPCOMING_DAY_COUNT = 60;

export function useCalendarEntries({ startDate, endDate }: DateRange): ApiQuery<'listCalendarEntries'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'listCalendarEntries',
    { path: { familyId }, query: { from: startDate, to: endDate, timeZone: getDeviceTimeZone() } },
    { isAvailableOffline: true },
  );
}

export function useUpcomingEntries(dayCount = UPCOMING_DAY_COUNT): ApiQuery<'listCalendarEntries'> {
  const today = toCalendarDate(new Date());
  return useCalendarEntries({ startDate: today, endDate: addCalendarDays(today, dayCount) });
}

export function useRefreshCalendar(): () => Promise<void> {
  const { queryClient } = useRuntime();
  return useCallback(() => invalidateOperations(queryClient, ['listCalendarEntries', 'getMonthPhoto']), [queryClient]);
}

export function useMonthPhoto(month: string): ApiQuery<'getMonthPhoto'> {
  const { familyId } = useMembership();
  return useApiQuery('getMonthPhoto', { path: { familyId, month } }, { isAvailableOffline: true });
}

/** `month` is not unique across families, so `PendingTag` alone would also mark another family's write. */
export function useHasUnsentMonthPhoto(month: string): boolean {
  return useUnsentWrites().some(({ request }) => listPathIds(request).includes(month));
}

/** Succeeds once the write is sent or queued. A null input restores the automatic photo of `month`. */
export function useSetMonthPhoto(month: string): UseMutationResult<unknown, Error, MediaItem | null> {
  const path = { familyId: useMembership().familyId, month };
  const setPhoto = useWrite('setMonthPhoto');
  const clearPhoto = useWrite('clearMonthPhoto');
  const summary = formatMonth(month);
  return useMutation({
    mutationFn: (photo): Promise<unknown> =>
      photo
        ? setPhoto.submit({ path, body: { mediaId: photo.id } }, { summary, media: [photo] })
        : clearPhoto.submit({ path }, { summary }),
  });
}

export function useCalendarSubscription(): {
  query: ApiQuery<'getCalendarSubscription'>;
  creation: ApiMutation<'createCalendarSubscription'>;
  revocation: ApiMutation<'revokeCalendarSubscription'>;
} {
  const { familyId } = useMembership();
  const invalidates: OperationId[] = ['getCalendarSubscription'];
  return {
    query: useApiQuery('getCalendarSubscription', { path: { familyId } }),
    creation: useApiMutation('createCalendarSubscription', invalidates),
    revocation: useApiMutation('revokeCalendarSubscription', invalidates),
  };
}
