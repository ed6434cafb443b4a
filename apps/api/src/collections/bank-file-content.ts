import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { ApiError } from '../http/api-error';
import { createInvalidFileError } from './iso20022/bank-file-errors';

type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

async function* receiveChunks(chunks: Chunks): AsyncGenerator<Buffer> {
  try {
    yield* chunks;
  } catch {
    throw createInvalidFileError('The upload was interrupted. Import the file again.');
  }
}

/** A bank file, held compressed. Its XML is many times larger, and receiving, encrypting and storing would each copy it. */
export class BankFileContent {
  constructor(
    readonly gzipBytes: Buffer,
    /** The SHA-256 hash of the uncompressed file. */
    readonly hash: string,
  ) {}

  /** Compresses `chunks` as they arrive. Throws `payload_too_large` above `maxByteCount`. */
  static async compressChunks(chunks: Chunks, maxByteCount = Infinity): Promise<BankFileContent> {
    const hash = createHash('sha256');
    async function* measureChunks(): AsyncGenerator<Buffer> {
      let byteCount = 0;
      for await (const chunk of receiveChunks(chunks)) {
        byteCount += chunk.length;
        if (byteCount > maxByteCount) {
          throw new ApiError('payload_too_large', `The request body has more than ${maxByteCount} bytes`);
        }
        hash.update(chunk);
        yield chunk;
      }
    }

    const gzipBytes = await pipeline(measureChunks, createGzip(), buffer);
    return new BankFileContent(gzipBytes, hash.digest('hex'));
  }

  /** Each chunk comes from the thread pool, so the event loop runs between chunks. */
  readChunks(): AsyncIterable<Buffer> {
    return createGunzip().end(this.gzipBytes);
  }
}
