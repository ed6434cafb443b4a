import {
  licencePhotoParametersSchema,
  MAX_PHOTO_BYTES,
  submitLicenceRequestSchema,
  userSchema,
  type LicencePhotoParameters,
  type SubmitLicenceRequest,
  type User,
} from '@garbi/shared';
import { Body, Controller, Get, Param, Put, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CurrentUserId } from '../access/access.decorators';
import { BodyLimit, ResponseSchema } from '../http/route-decorators';
import { LicencePhotosService } from './licence-photos.service';
import { LicenceSubmissionService } from './licence-submission.service';

/** Two photos, a third larger in base64, and the other fields. */
const MAX_SUBMISSION_BYTES = 3 * MAX_PHOTO_BYTES;

@Controller()
export class LicencesController {
  constructor(
    private readonly submissions: LicenceSubmissionService,
    private readonly photos: LicencePhotosService,
  ) {}

  @Put('me/licence')
  @BodyLimit(MAX_SUBMISSION_BYTES)
  @ResponseSchema(userSchema)
  submitLicence(
    @CurrentUserId() userId: string,
    @Body({ schema: submitLicenceRequestSchema }) request: SubmitLicenceRequest,
  ): Promise<User> {
    return this.submissions.submitLicence(userId, request);
  }

  @Get('licences/:id/photos/:side')
  @ApiProduces('image/jpeg')
  async getPhoto(
    @CurrentUserId() userId: string,
    @Param({ schema: licencePhotoParametersSchema }) { id, side }: LicencePhotoParameters,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.getOwnPhoto(userId, id, side), { type: 'image/jpeg' });
  }
}
