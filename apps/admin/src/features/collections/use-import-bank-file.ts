import {
  bankFileImportSchema,
  MAX_BANK_FILE_BYTES,
  type BankFileImport,
} from '@garbi/shared/admin/collections';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import { assertFileSize, UPLOAD_TIMEOUT_MS } from '../../api/uploads';
import { useApiMutation } from '../../api/use-api-mutation';

/** Imports a file, then opens its report unless the import was a repetition. */
export function useImportBankFile(): UseMutationResult<BankFileImport, Error, File> {
  const router = useRouter();
  const uploadFile = useApiMutation({
    responseSchema: bankFileImportSchema,
    buildRequest: (file: File) => ({
      method: 'POST',
      url: '/admin/collections/bank-files',
      params: { fileName: file.name },
      headers: { 'Content-Type': 'application/xml' },
      data: file,
      timeout: UPLOAD_TIMEOUT_MS,
    }),
    onSuccess: ({ id, isRepeated }) => {
      if (!isRepeated) router.push(`/collections/bank-files/${id}`);
    },
  });

  return useMutation({
    mutationFn: async (file: File) => {
      assertFileSize(file, MAX_BANK_FILE_BYTES);
      return uploadFile.mutateAsync(file);
    },
  });
}
