import { ROLES } from '@wakala/domain/permissions';
import { USER_STATUSES } from '@wakala/domain/schemas/users';
import * as z from 'zod';
import { idField, timestampField } from '../../responseSchemas.js';

export const userResponse = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES).nullable(),
  agencyId: idField.nullable(),
  agencyName: z.string().nullable(),
  status: z.enum(USER_STATUSES),
  createdAt: timestampField,
});

/** An invitee has no `displayName`. A user has no `inviteId` or `expiresAt`. */
export const userRowResponse = userResponse.extend({
  displayName: z.string().nullable(),
  inviteId: idField.nullable(),
  expiresAt: timestampField.nullable(),
  isInviteExpired: z.boolean(),
});
