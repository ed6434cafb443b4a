import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useApiClient } from './api-client';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

interface DownloadRequest {
  url: string;
  params?: object;
  fileName: string;
}

function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saves a response as a file. Unlike a link, it reports a refusal on the page. */
export function useDownload(): UseMutationResult<Blob, Error, DownloadRequest> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: ({ url, params }: DownloadRequest) =>
      apiClient.sendRequest(z.instanceof(Blob), {
        url,
        params,
        responseType: 'blob',
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    onSuccess: (file, { fileName }) => saveFile(file, fileName),
  });
}
