import { Body } from '@nestjs/common';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { z } from 'zod';

/** Passes a request body of `contentType` on as bytes, so that a parser can decode it a chunk at a time. */
export function acceptFileBodies(adapter: FastifyAdapter, contentType: string): void {
  adapter.useBodyParser(contentType, false, {}, (_request, body, done) => done(null, body));
}

/** Injects the request body as a `Buffer`. The route's module must call `acceptFileBodies` for `contentType`. */
export function FileBody(contentType: string): ParameterDecorator {
  const message = `Expected a file with the content type ${contentType}`;
  return Body({ schema: z.unknown().refine((body) => Buffer.isBuffer(body), message) });
}
