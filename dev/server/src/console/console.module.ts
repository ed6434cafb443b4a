import { AuthModule } from '@garbi/api/auth/auth.module';
import { Module } from '@nestjs/common';
import { PhoneModule } from '../phone/phone.module';
import { ConsoleController } from './console.controller';
import { ConsoleService } from './console.service';
import { TestLoginsService } from './test-logins.service';

@Module({
  imports: [AuthModule, PhoneModule],
  controllers: [ConsoleController],
  providers: [ConsoleService, TestLoginsService],
})
export class ConsoleModule {}
