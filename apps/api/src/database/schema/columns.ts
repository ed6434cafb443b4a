import { customType } from 'drizzle-orm/pg-core';

export const WITH_TIME_ZONE = { withTimezone: true } as const;

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
