import { negotiate } from '@fastify/accept-negotiator';
import { HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compressWithGzip = promisify(gzip);

/** A response body that is serialised, hashed and compressed once, however many requests receive it. */
export class SerializedJson {
  private readonly json: Buffer;
  private readonly entityTag: string;
  private compressedJson?: Promise<Buffer>;

  constructor(value: object) {
    this.json = Buffer.from(JSON.stringify(value));
    this.entityTag = `"${hash('sha256', this.json, 'base64url')}"`;
  }

  /** Sends the body, or 304 when the request shows that the client has it. */
  async sendResponse(reply: FastifyReply): Promise<void> {
    const { 'if-none-match': knownTags = '', 'accept-encoding': encodings = '' } = reply.request.headers;
    const vary = [reply.getHeader('vary'), 'Accept-Encoding'].filter(Boolean).join(', ');
    // The tag is weak, because the plain and the compressed body share it.
    reply.headers({ etag: `W/${this.entityTag}`, 'cache-control': 'private, no-cache', vary });
    if (knownTags.includes(this.entityTag)) {
      reply.status(HttpStatus.NOT_MODIFIED).send();
      return;
    }

    reply.type('application/json; charset=utf-8');
    if (!negotiate(encodings, ['gzip'])) {
      reply.send(this.json);
      return;
    }

    this.compressedJson ??= compressWithGzip(this.json);
    const compressedJson = await this.compressedJson;
    reply.header('content-encoding', 'gzip').send(compressedJson);
  }
}
