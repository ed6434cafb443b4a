import { AccessModule } from '@garbi/api/access/access.module';
import { Module } from '@nestjs/common';
import { StaffController } from './staff.controller';

@Module({ imports: [AccessModule], controllers: [StaffController] })
export class StaffModule {}
