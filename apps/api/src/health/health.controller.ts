import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../access/access.decorators';
import { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { ResponseSchema } from '../http/route-decorators';

const healthSchema = z.object({ status: z.literal('ok') });

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @ResponseSchema(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.database.execute(sql`select 1`);
    } catch {
      throw new ApiError('database_unavailable', 'PostgreSQL did not answer the health query');
    }
    return { status: 'ok' };
  }
}
