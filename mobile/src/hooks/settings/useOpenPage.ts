import { useOpenUrl } from '../useOpenUrl';
import { useRuntime } from '../useRuntime';

/** Returns a function that opens one of the server's own pages in the browser. */
export function useOpenPage(): (page: 'terms' | 'privacy') => void {
  const { serverUrl } = useRuntime();
  const openUrl = useOpenUrl();
  return (page) => openUrl(`${serverUrl}/${page}`);
}
