import {
  importReportSchema,
  MAX_IMPORT_BYTES,
  type ImportKind,
  type ImportReport,
} from '@garbi/shared/admin/csv-imports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useApiClient } from '../../api/api-client';
import { assertFileSize, UPLOAD_TIMEOUT_MS } from '../../api/uploads';
import { useApiMutation } from '../../api/use-api-mutation';

export interface ImportPreview {
  /** The bytes that were checked. The import sends these, even if the file has changed on disk since. */
  content: ArrayBuffer;
  report: ImportReport;
}

function buildUploadRequest(url: string, content: ArrayBuffer): AxiosRequestConfig {
  return {
    method: 'POST',
    url,
    data: content,
    headers: { 'Content-Type': 'text/csv' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export function usePreviewImport(kind: ImportKind): UseMutationResult<ImportPreview, Error, File> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: async (file: File) => {
      assertFileSize(file, MAX_IMPORT_BYTES);
      const content = await file.arrayBuffer();
      const request = buildUploadRequest(`/admin/imports/${kind}/preview`, content);
      return { content, report: await apiClient.sendRequest(importReportSchema, request) };
    },
  });
}

export function useImportFile(kind: ImportKind): UseMutationResult<ImportReport, Error, ArrayBuffer> {
  return useApiMutation({
    responseSchema: importReportSchema,
    buildRequest: (content: ArrayBuffer) => buildUploadRequest(`/admin/imports/${kind}`, content),
  });
}
