import { Module } from '@nestjs/common';
import { APP_GUARD, HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { AccessGuard } from './access.guard';
import { RiderSessionsService } from './rider-sessions.service';
import { StaffSessionsService } from './staff-sessions.service';

@Module({
  providers: [
    RiderSessionsService,
    StaffSessionsService,
    AccessGuard,
    { provide: APP_GUARD, useExisting: AccessGuard },
  ],
  exports: [RiderSessionsService, StaffSessionsService],
})
export class AccessModule {
  // Not in `onModuleInit`, which runs after the routes are registered.
  constructor({ httpAdapter }: HttpAdapterHost, guard: AccessGuard) {
    httpAdapter.getInstance<FastifyInstance>().addHook('onRoute', (route) => guard.guardUploadRoute(route));
  }
}
