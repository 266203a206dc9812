import { useRuntime } from '../useRuntime';

/** Returns a function that opens one of the server's own pages in the browser. */
export function useOpenPage(): (page: 'terms' | 'privacy') => void {
  const { services, serverUrl } = useRuntime();
  return (page) => void services.system.openUrl(`${serverUrl}/${page}`);
}
