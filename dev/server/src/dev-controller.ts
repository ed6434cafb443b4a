import { Public } from '@garbi/api/access/access.decorators';
import { ApiError } from '@garbi/api/http/api-error';
import { applyDecorators, Controller, UseGuards, type CanActivate } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

const loopbackGuard: CanActivate = {
  canActivate(context): boolean {
    const { ip } = context.switchToHttp().getRequest<FastifyRequest>();
    if (LOOPBACK_ADDRESS_PATTERN.test(ip)) return true;
    throw new ApiError(
      'forbidden',
      `The client address is ${ip}; development routes expect a loopback address`,
    );
  },
};

/** Declares a controller under `/dev` that needs no session and answers loopback clients only. */
export function DevController(path: string): ClassDecorator {
  return applyDecorators(
    Controller(`dev/${path}`),
    Public(),
    UseGuards(loopbackGuard),
    ApiExcludeController(),
  );
}
