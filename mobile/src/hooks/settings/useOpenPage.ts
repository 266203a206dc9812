import { useOpenUrl } from '../useOpenUrl';
import { useRuntime } from '../useRuntime';

/** Returns a function that opens `page` of `serverUrl` in the browser. */
export function useOpenPage(): (page: 'terms' | 'privacy' | 'child-safety') => void {
  const { serverUrl } = useRuntime();
  const openUrl = useOpenUrl();
  return (page) => openUrl(`${serverUrl}/${page}`);
}
