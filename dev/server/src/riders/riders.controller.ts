import { IdParam } from '@garbi/api/http/validation';
import { LICENCE_SIDES, REJECTION_REASONS, type Session } from '@garbi/shared';
import { replyRequestSchema, type ReplyRequest } from '@garbi/shared/admin/support';
import { Body, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { DevController } from '../dev-controller';
import { RiderFactory, riderOptionsSchema, type RiderOptions } from './rider-factory';
import { getSampleLicencePhoto } from './sample-licence-photo';
import { SimulatedStaff } from './simulated-staff';

const photoQuerySchema = z.object({ side: z.enum(LICENCE_SIDES) });
type PhotoQuery = z.infer<typeof photoQuerySchema>;

const reviewRequestSchema = z.object({ rejectionReason: z.enum(REJECTION_REASONS).optional() }).prefault({});
type ReviewRequest = z.infer<typeof reviewRequestSchema>;

@DevController('riders')
export class RidersController {
  constructor(
    private readonly riderFactory: RiderFactory,
    private readonly staff: SimulatedStaff,
  ) {}

  @Post()
  createRider(@Body({ schema: riderOptionsSchema }) options: RiderOptions): Promise<Session> {
    return this.riderFactory.createRider(options);
  }

  @Get('sample-photo')
  async getSamplePhoto(
    @Query({ schema: photoQuerySchema }) { side }: PhotoQuery,
  ): Promise<{ base64: string }> {
    const photo = await getSampleLicencePhoto(side);
    return { base64: photo.toString('base64') };
  }

  @Post(':id/review')
  @HttpCode(HttpStatus.NO_CONTENT)
  reviewLicence(
    @IdParam() userId: string,
    @Body({ schema: reviewRequestSchema }) { rejectionReason }: ReviewRequest,
  ): Promise<void> {
    return this.staff.reviewLicence(userId, rejectionReason);
  }

  @Post(':id/reply')
  @HttpCode(HttpStatus.NO_CONTENT)
  replyToLatestMessage(
    @IdParam() userId: string,
    @Body({ schema: replyRequestSchema }) { reply }: ReplyRequest,
  ): Promise<void> {
    return this.staff.replyToLatestMessage(userId, reply);
  }
}
