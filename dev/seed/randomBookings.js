import { addDaysToDate } from '@wakala/domain/dates';
import { calculatePercentage } from '@wakala/domain/money';
import { findBlockingStopSale } from '@wakala/domain/stay';
import { createPendingBooking } from '@wakala/server/modules/bookings/service';
import { setRefund } from '@wakala/server/modules/cancellations/service';
import { cancelAtEstimate, confirmDraft, extendStay, generateDraft } from './bookingActions.js';
import { FIRST_DAY_OFFSET } from './timeline.js';

const MAX_DAYS_UNTIL_CHECK_IN = 28;
const REFUND_DELAY_DAYS = 3;
/** The number of bookings per day rises by one after this many days. */
const GROWTH_INTERVAL_DAYS = 50;

function saveAsPending(simulation, { user, input }) {
  return createPendingBooking(simulation.getContext(user), input);
}

function confirmSavedBooking(simulation, draft, booking) {
  return confirmDraft(simulation, draft, booking.id);
}

async function cancelAndRefund(simulation, draft, booking, dayOffset) {
  await cancelAtEstimate(simulation, draft, booking);
  if (booking.cancellationPolicy) return;
  simulation.scheduleAction(dayOffset + REFUND_DELAY_DAYS, () =>
    setRefund(simulation.getContext(simulation.staff.finance), booking.id, {
      refundAmount: calculatePercentage(booking.grandTotal, '80.00'),
      note: 'Agreed with the hotel',
    }),
  );
}

/** `updateBooking` runs on a later day, up to the check-in date. */
const LIFECYCLES = [
  { weight: 72, createBooking: confirmDraft },
  { weight: 11, createBooking: confirmDraft, updateBooking: cancelAndRefund },
  { weight: 4, createBooking: confirmDraft, updateBooking: extendStay },
  { weight: 10, createBooking: saveAsPending, updateBooking: confirmSavedBooking },
  { weight: 3, createBooking: saveAsPending },
];

async function addRandomBooking(simulation, dayOffset) {
  const { random, agenciesByName, hotelsByName } = simulation;
  const agencies = Object.values(agenciesByName).filter(({ shouldBook }) => shouldBook);
  const agency = random.weighted(
    agencies,
    agencies.map(({ bookingWeight }) => bookingWeight),
  );
  const hotel = random.pickone(Object.values(hotelsByName).filter(({ isActive }) => isActive));
  const checkInOffset = dayOffset + random.integer({ min: 1, max: MAX_DAYS_UNTIL_CHECK_IN });
  const checkIn = simulation.getDate(checkInOffset);
  const draft = generateDraft(simulation, { agency, hotel, checkIn });
  const extendedStay = { checkIn, checkOut: addDaysToDate(draft.input.checkOut, 1) };
  if (findBlockingStopSale(hotel.stopSales, extendedStay)) return;

  const { createBooking, updateBooking } = random.weighted(
    LIFECYCLES,
    LIFECYCLES.map(({ weight }) => weight),
  );
  const booking = await createBooking(simulation, draft);
  if (!updateBooking) return;
  const updateOffset = random.integer({ min: dayOffset + 1, max: checkInOffset });
  simulation.scheduleAction(updateOffset, async () => {
    if (agency.shouldBook && hotel.isActive)
      await updateBooking(simulation, draft, booking, updateOffset);
  });
}

export function scheduleRandomBookings(simulation) {
  for (let dayOffset = FIRST_DAY_OFFSET + 1; dayOffset <= 0; dayOffset += 1) {
    const growthCount = Math.floor((dayOffset - FIRST_DAY_OFFSET) / GROWTH_INTERVAL_DAYS);
    const bookingCount = simulation.random.integer({ min: 0, max: 5 }) + growthCount;
    for (let index = 0; index < bookingCount; index += 1) {
      simulation.scheduleAction(dayOffset, () => addRandomBooking(simulation, dayOffset));
    }
  }
}
