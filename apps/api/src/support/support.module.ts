import { Module } from '@nestjs/common';
import { EmailsModule } from '../emails/emails.module';
import { SupportController } from './support.controller';
import { SupportService } from './support.service';

@Module({
  imports: [EmailsModule],
  controllers: [SupportController],
  providers: [SupportService],
  exports: [SupportService],
})
export class SupportModule {}
