import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../access/access.decorators';
import { AppConfig } from '../config/app-config';
import { buildAndroidAssetLinks, buildAppleAssociation } from './association-files';

@Public()
@ApiExcludeController()
@Controller('.well-known')
export class AppLinksController {
  constructor(private readonly config: AppConfig) {}

  @Get('apple-app-site-association')
  getAppleAssociation(): object {
    return buildAppleAssociation(this.config.appleTeamId);
  }

  @Get('assetlinks.json')
  getAndroidAssetLinks(): object[] {
    return buildAndroidAssetLinks(this.config.androidCertificateFingerprints);
  }
}
