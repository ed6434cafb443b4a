import { Module } from '@nestjs/common';
import { PhoneSimulator } from './phone-simulator';
import { PhoneController } from './phone.controller';
import { PositionController } from './position.controller';

@Module({
  controllers: [PhoneController, PositionController],
  providers: [PhoneSimulator],
  exports: [PhoneSimulator],
})
export class PhoneModule {}
