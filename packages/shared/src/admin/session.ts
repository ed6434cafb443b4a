import { z } from 'zod';
import { emailSchema, instantSchema } from '../contracts/fields';
import { staffMemberSchema } from './staff';

export const STAFF_SESSION_COOKIE = 'garbi_staff_session';

export const staffLinkRequestSchema = z.object({ email: emailSchema });
export type StaffLinkRequest = z.infer<typeof staffLinkRequestSchema>;

export const staffSessionSchema = z.object({ staffMember: staffMemberSchema, serverTime: instantSchema });
export type StaffSession = z.infer<typeof staffSessionSchema>;
