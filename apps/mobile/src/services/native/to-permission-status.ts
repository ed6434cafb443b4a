import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';
import type { PermissionStatus } from '../permission-status';

export function toPermissionStatus({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === ExpoPermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
