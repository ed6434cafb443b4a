import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { secondsInHour } from 'date-fns/constants';
import {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { AppConfig } from '../config/app-config';
import { createValidationError } from './api-error';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set by the `BodyLimit` decorator. */
    bodyLimitBytes?: number;
  }
}

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

function rejectMalformedUrl(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const apiError = createValidationError([{ field: 'url', message: `Malformed URL (${error.code})` }]);
  void reply.status(apiError.status).send(apiError.toBody());
}

/** Logs the route pattern and not the URL, whose query can contain a token, a position or a search. */
function addRequestLog(fastify: FastifyInstance): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed',
    );
    done();
  });
}

/** Uses helmet directly, because @fastify/helmet parses the options again for every request. */
function addSecurityHeaders(fastify: FastifyInstance): void {
  const setHeaders = helmet({
    // Pages are served over plain HTTP on a development network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // The back office, on a sibling origin, embeds licence photos.
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
  fastify.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}

/** Keeps personal data and tokens out of the disk caches of phones and browsers. A route can replace the header. */
function disableCachingByDefault(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    done();
  });
}

/** HTTP clients commonly send a JSON content type on a request with no body, which Fastify would refuse. */
function acceptEmptyJsonBodies(adapter: FastifyAdapter): void {
  const parseJson = adapter.getInstance<FastifyInstance>().getDefaultJsonParser('error', 'error');
  adapter.useBodyParser('application/json', false, {}, (request, body, done) => {
    if (body.length === 0) return done(null, undefined);
    return parseJson(request, body.toString(), done);
  });
}

export async function createHttpAdapter(config: AppConfig, logger: Logger): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    trustProxy: config.trustedProxies.length > 0 && [...config.trustedProxies],
    frameworkErrors: rejectMalformedUrl,
    skipMiddie: true,
  });
  const fastify = adapter.getInstance<FastifyInstance>();

  fastify.addHook('onRoute', (route) => {
    route.bodyLimit = route.config?.bodyLimitBytes;
  });
  addRequestLog(fastify);
  addSecurityHeaders(fastify);
  disableCachingByDefault(fastify);
  acceptEmptyJsonBodies(adapter);

  await fastify.register(cors, {
    origin: [...config.corsOrigins],
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: secondsInHour,
  });
  await fastify.register(cookie, { hook: false });
  await fastify.register(compress, { encodings: ['gzip'], globalDecompression: false });
  return adapter;
}
