import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { BRITISH_ACCOUNT } from '../support/payments';

export interface Route {
  method: NonNullable<InjectOptions['method']>;
  url: string;
}

export interface Field {
  location: 'path' | 'query' | 'body';
  name: string;
  enumValues?: unknown[];
}

interface Schema {
  enum?: unknown[];
  properties?: Record<string, Schema>;
}

/** An operation of the OpenAPI document. */
interface Operation {
  parameters: { in: string; name: string; schema?: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const TESTED_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;
export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const MANDATE_PAGE_FIELDS: Field[] = [
  { location: 'query', name: 'token' },
  { location: 'query', name: 'language' },
];

/** The fields of the routes that the OpenAPI document omits. */
const UNDOCUMENTED_FIELDS: Record<string, Field[]> = {
  'GET /mandate/form': MANDATE_PAGE_FIELDS,
  'GET /mandate/signed': MANDATE_PAGE_FIELDS,
  'POST /mandate/form': [
    ...MANDATE_PAGE_FIELDS,
    ...Object.keys(BRITISH_ACCOUNT).map((name): Field => ({ location: 'body', name })),
  ],
};

/** Returns the server that `startServer` starts, and the production routes that it registers. */
export async function recordRoutes(startServer: () => Promise<TestServer>) {
  const routes: Route[] = [];
  function addRouteHook(message: unknown) {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method: methods, url }) => {
      if (url.startsWith('/dev')) return;
      routes.push(
        ...TESTED_METHODS.filter((method) => methods.includes(method)).map((method) => ({ method, url })),
      );
    });
  }

  subscribe('fastify.initialization', addRouteHook);
  const server = await startServer().finally(() => unsubscribe('fastify.initialization', addRouteHook));
  return { server, routes };
}

export function listFields(
  paths: Record<string, Record<string, Operation>>,
  { method, url }: Route,
): Field[] {
  const operation = paths[url.replace(PATH_PARAMETER_PATTERN, '{$1}')]?.[method.toLowerCase()];
  if (!operation) return UNDOCUMENTED_FIELDS[`${method} ${url}`] ?? [];

  const { parameters, requestBody } = operation;
  const properties = requestBody?.content['application/json']?.schema.properties ?? {};
  const pathNames = [...url.matchAll(PATH_PARAMETER_PATTERN)].map(([, name]) => name!);
  const queryNames = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);

  function createField(location: Field['location'], name: string): Field {
    const schema = properties[name] ?? parameters.find((parameter) => parameter.name === name)?.schema;
    return { location, name, enumValues: schema?.enum };
  }

  return [
    ...pathNames.map((name) => createField('path', name)),
    ...queryNames.map((name) => createField('query', name)),
    ...Object.keys(properties).map((name) => createField('body', name)),
  ];
}
