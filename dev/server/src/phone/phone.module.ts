import { Module } from '@nestjs/common';
import { PhoneSimulator } from './phone-simulator';
import { PhoneController } from './phone.controller';

@Module({ controllers: [PhoneController], providers: [PhoneSimulator] })
export class PhoneModule {}
