import { Module } from '@nestjs/common';
import { SupportModule } from '../../support/support.module';
import { SupportInboxController } from './support-inbox.controller';
import { SupportInboxService } from './support-inbox.service';

@Module({
  imports: [SupportModule],
  controllers: [SupportInboxController],
  providers: [SupportInboxService],
  exports: [SupportInboxService],
})
export class SupportInboxModule {}
