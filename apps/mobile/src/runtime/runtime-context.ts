import { createContext, use } from 'react';
import type { AppServices } from '../services/app-services';
import type { Runtime } from './create-runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('RuntimeContext is null; expected the component to render inside AppRoot');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}
