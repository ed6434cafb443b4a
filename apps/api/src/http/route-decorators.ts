import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import type { ZodType } from 'zod';

/** Sets the route's success `status`, and documents its response body in OpenAPI. */
export function ResponseSchema(schema: ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

/** Replaces the default request size limit for one route. */
export function BodyLimit(bodyLimitBytes: number): MethodDecorator {
  return RouteConfig({ bodyLimitBytes });
}
