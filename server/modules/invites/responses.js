import { ROLES } from '@wakala/domain/permissions';
import * as z from 'zod';
import { idField, timestampField } from '../../responseSchemas.js';

export const inviteResponse = z.object({
  id: idField,
  email: z.string(),
  role: z.enum(ROLES),
  agencyId: idField.nullable(),
  invitedBy: idField.nullable(),
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  expiresAt: timestampField,
});

/** Only the token's hash is stored, so `url` is returned once. */
export const createdInviteResponse = inviteResponse.extend({ url: z.string() });

export const publicInviteResponse = inviteResponse
  .pick({ email: true, role: true })
  .extend({ agencyName: z.string().nullable() });
