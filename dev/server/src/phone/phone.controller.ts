import { Body, Get, Patch } from '@nestjs/common';
import { DevController } from '../dev-controller';
import { PhoneSimulator } from './phone-simulator';
import { phoneSettingsSchema, type PhoneSettings, type PhoneState } from './phone-state';

@DevController('phone')
export class PhoneController {
  constructor(private readonly phone: PhoneSimulator) {}

  @Get()
  getState(): Promise<PhoneState> {
    return this.phone.getState();
  }

  @Patch()
  updateSettings(
    @Body({ schema: phoneSettingsSchema.partial() }) changes: Partial<PhoneSettings>,
  ): Promise<PhoneState> {
    this.phone.updateSettings(changes);
    return this.phone.getState();
  }
}
