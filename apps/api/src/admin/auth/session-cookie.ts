import type { CookieSerializeOptions } from '@fastify/cookie';
import { secondsInHour } from 'date-fns/constants';
import { STAFF_SESSION_HOURS } from '../../access/staff-sessions.service';
import type { AppConfig } from '../../config/app-config';

export function getSessionCookieOptions({ publicUrl }: Pick<AppConfig, 'publicUrl'>): CookieSerializeOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: new URL(publicUrl).protocol === 'https:',
    path: '/admin',
    maxAge: STAFF_SESSION_HOURS * secondsInHour,
  };
}
