import { Module } from '@nestjs/common';
import { UsersModule } from '../../users/users.module';
import { PlateLookupController } from './plate-lookup.controller';
import { PlateLookupService } from './plate-lookup.service';

@Module({ imports: [UsersModule], controllers: [PlateLookupController], providers: [PlateLookupService] })
export class PlateLookupModule {}
