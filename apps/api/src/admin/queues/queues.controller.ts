import { queueSizesSchema, type QueueSizes } from '@garbi/shared/admin/queues';
import { Controller, Get } from '@nestjs/common';
import { StaffOnly } from '../../access/access.decorators';
import { ResponseSchema } from '../../http/route-decorators';
import { QueuesService } from './queues.service';

@StaffOnly('support')
@Controller('admin/queues')
export class QueuesController {
  constructor(private readonly queues: QueuesService) {}

  @Get()
  @ResponseSchema(queueSizesSchema)
  getQueueSizes(): Promise<QueueSizes> {
    return this.queues.getQueueSizes();
  }
}
