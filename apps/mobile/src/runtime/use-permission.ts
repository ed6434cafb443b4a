import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { LocationPermission } from '../services/location-provider';
import type { PermissionStatus } from '../services/permission-status';
import { useServices } from './runtime-context';

export interface Permission<Status> {
  /** `undefined` until the first check. It is checked again when the app returns from the system settings. */
  status: Status | undefined;
  requestPermission: () => Promise<Status>;
}

function usePermission<Status extends string>(
  name: string,
  getStatus: () => Promise<Status>,
  showPrompt: () => Promise<Status>,
): Permission<Status> {
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => getStatus(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission(): Promise<Status> {
    const newStatus = await showPrompt();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}

export function useLocationPermission(): Permission<LocationPermission> {
  const { locationProvider } = useServices();
  return usePermission(
    'location',
    () => locationProvider.getPermission(),
    () => locationProvider.requestPermission(),
  );
}

export function useNotificationPermission(): Permission<PermissionStatus> {
  const { notifier } = useServices();
  return usePermission(
    'notifications',
    () => notifier.getPermission(),
    () => notifier.requestPermission(),
  );
}

export function useCameraPermission(): Permission<PermissionStatus> {
  const { imagePicker } = useServices();
  return usePermission(
    'camera',
    () => imagePicker.getCameraPermission(),
    () => imagePicker.requestCameraPermission(),
  );
}
