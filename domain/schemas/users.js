import * as z from 'zod';
import { ROLES } from '../permissions.js';
import { createIdSchema, emailSchema, pageQuerySchema, searchSchema } from './common.js';

/** The user list has this order, and is sorted by name within each status. */
export const USER_STATUSES = ['invited', 'active', 'disabled'];

/** The status and the id of the last item of the previous page, such as "active-12". */
const CURSOR_PATTERN = new RegExp(`^(${USER_STATUSES.join('|')})-[1-9]\\d{0,14}$`);

const roleSchema = z.enum(ROLES, 'Choose a role');
const agencyIdSchema = createIdSchema('Choose an agency');

export const userListQuerySchema = pageQuerySchema.extend({
  cursor: z.string().regex(CURSOR_PATTERN, 'Use the nextCursor of the previous page').optional(),
  agencyId: agencyIdSchema.optional(),
  isStaff: z.stringbool('Send true or false').optional(),
  status: z.enum(USER_STATUSES, 'Choose a status').optional(),
  search: searchSchema.optional(),
});

export const userUpdateSchema = z.object({
  role: roleSchema.optional(),
  status: z.enum(['active', 'disabled'], 'Choose active or disabled').optional(),
});

export const inviteSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  agencyId: agencyIdSchema.nullish(),
});
