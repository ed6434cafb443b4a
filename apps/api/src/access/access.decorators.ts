import type { StaffRole } from '@garbi/shared/admin/staff';
import { applyDecorators, createParamDecorator, SetMetadata, type ExecutionContext } from '@nestjs/common';
import { ApiCookieAuth, ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { StaffMemberRow } from '../database/schema';

export const ACCESS_RULE_KEY = 'accessRule';

/** A route without a rule needs a rider's session. */
export type AccessRule = 'public' | StaffRole;

/** The values that `AccessGuard` sets after authentication. */
export interface AuthenticatedRequest extends FastifyRequest {
  sessionToken?: string;
  userId?: string;
  staffMember?: StaffMemberRow;
}

export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata<string, AccessRule>(ACCESS_RULE_KEY, 'public'), ApiSecurity({}));
}

/** Admits staff with `minimumRole`. The `admin` role includes `support`. */
export function StaffOnly(minimumRole: StaffRole): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata<string, AccessRule>(ACCESS_RULE_KEY, minimumRole), ApiCookieAuth());
}

function getAuthenticatedValue(
  context: ExecutionContext,
  key: 'sessionToken' | 'userId' | 'staffMember',
): unknown {
  const value = context.switchToHttp().getRequest<AuthenticatedRequest>()[key];
  if (!value) throw new Error(`request.${key} is undefined; the route's access rule does not set it`);
  return value;
}

export const CurrentUserId = createParamDecorator((_data, context) =>
  getAuthenticatedValue(context, 'userId'),
);

export const CurrentStaffMember = createParamDecorator((_data, context) =>
  getAuthenticatedValue(context, 'staffMember'),
);

export const CurrentSessionToken = createParamDecorator((_data, context) =>
  getAuthenticatedValue(context, 'sessionToken'),
);
