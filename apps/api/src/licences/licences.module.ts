import { Module } from '@nestjs/common';
import { EmailsModule } from '../emails/emails.module';
import { LicenceExpiryReminders } from './licence-expiry-reminders';
import { LicencePhotosService } from './licence-photos.service';
import { LicenceReviewService } from './licence-review.service';
import { LicenceSubmissionService } from './licence-submission.service';
import { LicencesController } from './licences.controller';

@Module({
  imports: [EmailsModule],
  controllers: [LicencesController],
  providers: [LicenceExpiryReminders, LicencePhotosService, LicenceReviewService, LicenceSubmissionService],
  exports: [LicencePhotosService, LicenceReviewService],
})
export class LicencesModule {}
