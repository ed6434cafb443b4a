import { Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { AccessModule } from '../access/access.module';
import { EmailsModule } from '../emails/emails.module';
import { AuthController } from './auth.controller';
import { LinkPageService } from './link-page.service';
import { RiderSignInService } from './rider-sign-in.service';
import { SignInLinksService } from './sign-in-links.service';

/** Link requests per client address, counted in each process. It is high because a mobile carrier shares addresses. */
const CLIENT_LIMIT = { limit: 120, ttl: minutes(1) };

@Module({
  imports: [AccessModule, EmailsModule, ThrottlerModule.forRoot([CLIENT_LIMIT])],
  controllers: [AuthController],
  providers: [LinkPageService, RiderSignInService, SignInLinksService],
  exports: [SignInLinksService],
})
export class AuthModule {}
