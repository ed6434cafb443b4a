import {
  bankFileImportSchema,
  MAX_BANK_FILE_BYTES,
  type BankFileImport,
  type ImportBankFileRequest,
} from '@garbi/shared/admin/collections';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import { ApiError } from '../../api/errors';
import { useApiMutation } from '../../api/use-api-mutation';

const IMPORT_TIMEOUT_MS = 5 * 60_000;

/** Reads and imports a file, then opens its report unless the import was a repetition. */
export function useImportBankFile(): UseMutationResult<BankFileImport, Error, File> {
  const router = useRouter();
  const uploadContent = useApiMutation({
    responseSchema: bankFileImportSchema,
    buildRequest: (data: ImportBankFileRequest) => ({
      method: 'POST',
      url: '/admin/collections/bank-files',
      data,
      timeout: IMPORT_TIMEOUT_MS,
    }),
    onSuccess: ({ id, isRepeated }) => {
      if (!isRepeated) router.push(`/collections/bank-files/${id}`);
    },
  });

  return useMutation({
    mutationFn: async (file: File) => {
      if (file.size > MAX_BANK_FILE_BYTES) {
        const message = `file.size is ${file.size}; expected at most ${MAX_BANK_FILE_BYTES}`;
        throw new ApiError({ code: 'payload_too_large', message });
      }
      return uploadContent.mutateAsync({ fileName: file.name, content: await file.text() });
    },
  });
}
