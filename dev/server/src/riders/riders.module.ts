import { AccessModule } from '@garbi/api/access/access.module';
import { LicencesModule } from '@garbi/api/licences/licences.module';
import { SupportModule } from '@garbi/api/support/support.module';
import { Module } from '@nestjs/common';
import { RiderFactory } from './rider-factory';
import { RidersController } from './riders.controller';
import { SimulatedStaff } from './simulated-staff';

@Module({
  imports: [AccessModule, LicencesModule, SupportModule],
  controllers: [RidersController],
  providers: [RiderFactory, SimulatedStaff],
  exports: [RiderFactory],
})
export class RidersModule {}
