import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/app-services';
import { createRuntime, type Runtime } from './create-runtime';

/** Creates the runtime and connects it to the network state, the app's foreground state and storage. */
export function useStartedRuntime(services: AppServices): Runtime | undefined {
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    void createRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => runtime?.queryPersistence.startSaving(), [runtime]);

  useEffect(
    () => services.networkMonitor.addListener((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return runtime;
}
