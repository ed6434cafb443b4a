import { useStore } from 'zustand';
import { useRuntime } from './runtime-context';

export function useIsSignedIn(): boolean {
  return useStore(useRuntime().session.state, ({ token }) => token !== null);
}
