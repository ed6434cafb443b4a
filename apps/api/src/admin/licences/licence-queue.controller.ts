import { licencePhotoParametersSchema, type LicencePhotoParameters } from '@garbi/shared';
import {
  approveLicenceRequestSchema,
  licenceDetailSchema,
  licencePageSchema,
  rejectLicenceRequestSchema,
  type ApproveLicenceRequest,
  type LicenceDetail,
  type LicenceSummary,
  type RejectLicenceRequest,
} from '@garbi/shared/admin/licences';
import { pageQuerySchema, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { LicencePhotosService } from '../../licences/licence-photos.service';
import { LicenceReviewService } from '../../licences/licence-review.service';
import { LicenceQueueService } from './licence-queue.service';

@StaffOnly('support')
@Controller('admin/licences')
export class LicenceQueueController {
  constructor(
    private readonly queue: LicenceQueueService,
    private readonly photos: LicencePhotosService,
    private readonly review: LicenceReviewService,
  ) {}

  @Get()
  @ResponseSchema(licencePageSchema)
  listPendingLicences(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<LicenceSummary>> {
    return this.queue.listPendingLicences(query);
  }

  @Get(':id')
  @ResponseSchema(licenceDetailSchema)
  getLicence(@IdParam() licenceId: string): Promise<LicenceDetail> {
    return this.queue.getLicence(licenceId);
  }

  @Get(':id/photos/:side')
  @ApiProduces('image/jpeg')
  async viewPhoto(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Param({ schema: licencePhotoParametersSchema }) { id, side }: LicencePhotoParameters,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.viewPhoto(staffMember.id, id, side), { type: 'image/jpeg' });
  }

  @Post(':id/approve')
  @HttpCode(HttpStatus.NO_CONTENT)
  approveLicence(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() licenceId: string,
    @Body({ schema: approveLicenceRequestSchema }) request: ApproveLicenceRequest,
  ): Promise<void> {
    return this.review.approveLicence(staffMember.id, licenceId, request);
  }

  @Post(':id/reject')
  @HttpCode(HttpStatus.NO_CONTENT)
  rejectLicence(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() licenceId: string,
    @Body({ schema: rejectLicenceRequestSchema }) { reason }: RejectLicenceRequest,
  ): Promise<void> {
    return this.review.rejectLicence(staffMember.id, licenceId, reason);
  }
}
