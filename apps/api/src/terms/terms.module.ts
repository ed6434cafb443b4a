import { Module } from '@nestjs/common';
import { SettingsModule } from '../settings/settings.module';
import { TermsController } from './terms.controller';
import { TermsService } from './terms.service';

@Module({ imports: [SettingsModule], controllers: [TermsController], providers: [TermsService] })
export class TermsModule {}
