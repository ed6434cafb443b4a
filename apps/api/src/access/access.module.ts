import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { RiderSessionsService } from './rider-sessions.service';
import { StaffSessionsService } from './staff-sessions.service';

@Module({
  providers: [RiderSessionsService, StaffSessionsService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [RiderSessionsService, StaffSessionsService],
})
export class AccessModule {}
