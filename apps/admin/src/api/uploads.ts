import { ApiError } from './errors';

export const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** The API closes the connection on an upload above its limit, which a browser reports as a network failure. */
export function assertFileSize(file: File, maxBytes: number): void {
  if (file.size <= maxBytes) return;

  const message = `file.size is ${file.size}; expected at most ${maxBytes}`;
  throw new ApiError({ code: 'payload_too_large', message });
}
