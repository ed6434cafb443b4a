import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../runtime/runtime-context';
import { useCameraPermission } from '../../runtime/use-permission';
import type { PhotoSource } from '../../services/image-picker-service';
import type { PermissionStatus } from '../../services/permission-status';

export interface PhotoPicker {
  cameraPermission: PermissionStatus | undefined;
  /** The source that is open, or whose photo is being converted. */
  activeSource: PhotoSource | null;
  hasFailed: boolean;
  pickPhoto: (source: PhotoSource) => void;
}

/** On mount, also calls `onPhoto` with a photo that was taken after Android ended the app's process. */
export function usePhotoPicker(onPhoto: (photoUri: string) => void): PhotoPicker {
  const { imagePicker } = useServices();
  const { status: cameraPermission, requestPermission } = useCameraPermission();

  async function launchPicker(source: PhotoSource): Promise<string | null> {
    if (source === 'camera' && (await requestPermission()) !== 'granted') return null;
    return imagePicker.pickPhoto(source);
  }

  function handleResult(photoUri: string | null): void {
    if (photoUri) onPhoto(photoUri);
  }

  const picking = useMutation({ mutationFn: launchPicker, onSuccess: handleResult });
  const { mutate: recoverPhoto } = useMutation({
    mutationFn: () => imagePicker.recoverPendingPhoto(),
    onSuccess: handleResult,
  });
  useEffect(() => recoverPhoto(), [recoverPhoto]);

  return {
    cameraPermission,
    activeSource: picking.isPending ? picking.variables : null,
    hasFailed: picking.isError,
    pickPhoto: picking.mutate,
  };
}
