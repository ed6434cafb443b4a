import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { BankFileContent } from '../../src/collections/bank-file-content';

it('has the SHA-256 hash of the whole uncompressed file', async () => {
  const content = await BankFileContent.compressChunks([Buffer.from('<Docu'), Buffer.from('ment/>')]);

  expect(content.hash).toBe(hash('sha256', '<Document/>'));
});

it('reports an interrupted upload as a client error', async () => {
  function* generateChunks() {
    yield Buffer.from('<Docu');
    throw new Error('aborted');
  }

  await expect(BankFileContent.compressChunks(generateChunks())).rejects.toMatchObject({ status: 400 });
});
