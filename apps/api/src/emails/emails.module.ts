import { Module } from '@nestjs/common';
import { SettingsModule } from '../settings/settings.module';
import { EmailDelivery } from './email-delivery';
import { EmailLogoController } from './email-logo.controller';
import { EmailOutbox } from './email-outbox';
import { EmailSender } from './email-sender';

@Module({
  imports: [SettingsModule],
  controllers: [EmailLogoController],
  providers: [EmailDelivery, EmailOutbox, EmailSender],
  exports: [EmailOutbox, EmailSender],
})
export class EmailsModule {}
