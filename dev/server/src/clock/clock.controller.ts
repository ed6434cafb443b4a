import { Body, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { secondsInYear } from 'date-fns/constants';
import { z } from 'zod';
import { DevController } from '../dev-controller';
import { SimulationRunner } from '../simulation-runner';
import { AdjustableClock } from './adjustable-clock';

const advanceRequestSchema = z.object({
  seconds: z
    .number()
    .min(0)
    .max(10 * secondsInYear),
});
type AdvanceRequest = z.infer<typeof advanceRequestSchema>;

@DevController('clock')
export class ClockController {
  constructor(
    private readonly clock: AdjustableClock,
    private readonly simulationRunner: SimulationRunner,
  ) {}

  @Post('advance')
  @HttpCode(HttpStatus.OK)
  async advanceClock(
    @Body({ schema: advanceRequestSchema }) { seconds }: AdvanceRequest,
  ): Promise<{ serverTime: string }> {
    await this.clock.addOffset(seconds);
    await this.simulationRunner.runDueWork();
    return { serverTime: this.clock.getNow().toISOString() };
  }
}
