import { createStore, type StoreApi } from 'zustand';

export interface Reachability {
  store: StoreApi<{ isServerReachable: boolean }>;
  /** Call after a request or the socket failed. It probes the server, and again with backoff while that fails. */
  check(): void;
  /** Call after any answer from the server. */
  confirm(): void;
}

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 30_000;

/** Tracks whether the server answers, which the phone's network state does not tell. `probe` resolves to that. */
export function createReachability(probe: () => Promise<boolean>): Reachability {
  const store = createStore(() => ({ isServerReachable: true }));
  let isProbing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function confirm(): void {
    clearTimeout(timer);
    if (!store.getState().isServerReachable) store.setState({ isServerReachable: true });
  }

  async function runProbe(retryDelayMs: number): Promise<void> {
    isProbing = true;
    const isReachable = await probe();
    isProbing = false;
    if (isReachable) return confirm();
    store.setState({ isServerReachable: false });
    clearTimeout(timer);
    timer = setTimeout(() => void runProbe(Math.min(2 * retryDelayMs, MAX_PROBE_DELAY_MS)), retryDelayMs);
  }

  return { store, confirm, check: () => void (isProbing || runProbe(FIRST_PROBE_DELAY_MS)) };
}
