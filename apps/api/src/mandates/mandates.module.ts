import { Module } from '@nestjs/common';
import { EmailsModule } from '../emails/emails.module';
import { PaymentsModule } from '../payments/payments.module';
import { SettingsModule } from '../settings/settings.module';
import { MandateActivationService } from './mandate-activation.service';
import { MandatePageController } from './mandate-page.controller';
import { MandatePageService } from './mandate-page.service';
import { MandateRecordsService } from './mandate-records.service';
import { MandateSigningService } from './mandate-signing.service';
import { MandatesController } from './mandates.controller';
import { MandatesService } from './mandates.service';

@Module({
  imports: [EmailsModule, PaymentsModule, SettingsModule],
  controllers: [MandatesController, MandatePageController],
  providers: [
    MandateActivationService,
    MandatePageService,
    MandateRecordsService,
    MandateSigningService,
    MandatesService,
  ],
  exports: [MandateRecordsService],
})
export class MandatesModule {}
