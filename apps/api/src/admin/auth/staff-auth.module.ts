import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module';
import { AuthModule } from '../../auth/auth.module';
import { StaffSessionController } from './staff-session.controller';
import { StaffSignInController } from './staff-sign-in.controller';
import { StaffSignInService } from './staff-sign-in.service';

@Module({
  imports: [AccessModule, AuthModule],
  controllers: [StaffSessionController, StaffSignInController],
  providers: [StaffSignInService],
})
export class StaffAuthModule {}
