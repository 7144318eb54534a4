import { BOOKING_STATUSES } from '@wakala/domain/bookingStatus';
import * as z from 'zod';
import { amountField, dateField, idField } from '../../responseSchemas.js';

const topAgencyResponse = z.object({
  agencyId: idField,
  name: z.string(),
  revenue: amountField,
  bookingCount: z.int(),
});

export const dashboardResponse = z.object({
  days: z.int(),
  startDate: dateField,
  endDate: dateField,
  countsByStatus: z.record(z.enum(BOOKING_STATUSES), z.int()),
  revenue: amountField,
  previousRevenue: amountField,
  dailyBookings: z.array(z.object({ date: dateField, bookingCount: z.int() })),
  topAgencies: z.array(topAgencyResponse).optional().describe('For staff only'),
  firstSteps: z
    .object({ hasHotel: z.boolean(), hasAgency: z.boolean(), hasFinanceUser: z.boolean() })
    .optional()
    .describe('For a staff admin, until every step is done or a booking exists'),
});
