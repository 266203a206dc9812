import { Platform } from 'react-native';
import type { Schemas } from '../../api/types';
import { useApiQuery } from '../useApiQuery';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** `release` and `supportEmail` are undefined until `getAppInfo` has data. */
export function useAppInfo(): { release?: Schemas['AppRelease']; supportEmail?: string } {
  const { data } = useApiQuery('getAppInfo', {}, { staleTime: CHECK_INTERVAL_MS });
  return { release: Platform.OS === 'ios' ? data?.ios : data?.android, supportEmail: data?.supportEmail };
}
