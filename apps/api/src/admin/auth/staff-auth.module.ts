import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module';
import { StaffSessionController } from './staff-session.controller';

@Module({ imports: [AccessModule], controllers: [StaffSessionController] })
export class StaffAuthModule {}
