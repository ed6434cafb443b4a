import { userSchema, type SubmitLicenceRequest } from '@garbi/shared';
import type { Runtime } from '../runtime/create-runtime';
import { updateRiderStatus } from './me';

/** Two photos can take this long on a weak connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

export async function submitLicence(
  { api, queryClient }: Runtime,
  data: SubmitLicenceRequest,
  onProgress: (uploadedPct: number) => void,
): Promise<void> {
  const { verification } = await api.sendRequest(userSchema, {
    method: 'PUT',
    url: '/me/licence',
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
  });
  await updateRiderStatus(queryClient, { verification });
}
