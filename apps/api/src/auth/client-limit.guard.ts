import { Injectable, type ExecutionContext } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import { ApiError } from '../http/api-error';

/** Limits requests per client address, and refuses with the API's error body. */
@Injectable()
export class ClientLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(
    _context: ExecutionContext,
    detail: ThrottlerLimitDetail,
  ): never {
    throw new ApiError('rate_limited', `This client exceeded the route's limit of ${detail.limit} requests`, {
      retryAfterSeconds: detail.timeToBlockExpire,
    });
  }
}
