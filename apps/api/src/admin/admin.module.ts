import { Module } from '@nestjs/common';
import { StaffAuthModule } from './auth/staff-auth.module';
import { QueuesModule } from './queues/queues.module';

@Module({ imports: [QueuesModule, StaffAuthModule] })
export class AdminModule {}
