import { createContext, use } from 'react';
import type { Runtime } from '../runtime';
import type { DeviceServices } from '../services/types';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside <App>.');
  return runtime;
}

export function useServices(): DeviceServices {
  return useRuntime().services;
}
