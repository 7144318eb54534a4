import { ROLES } from '@wakala/domain/permissions';
import * as z from 'zod';
import { dateField, idField, timestampField } from '../../responseSchemas.js';

export const currentUserResponse = z.object({
  id: idField,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  agencyId: idField.nullable(),
  agencyName: z.string().nullable(),
  status: z.literal('active'),
  hasPassword: z.boolean(),
  createdAt: timestampField,
  businessDate: dateField,
  businessTimeZone: z.string(),
});

export const loginResponse = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: currentUserResponse,
});

export const authOptionsResponse = z.object({ isSsoEnabled: z.boolean() });
