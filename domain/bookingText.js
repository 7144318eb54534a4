import { calculatePenalty } from './cancellation.js';
import { formatDate, formatTimeZone, formatWeekdayDate } from './dates.js';
import { ZERO_AMOUNT, formatAmount, formatMoney, formatPercent } from './money.js';
import { formatCount, isolateText } from './text.js';

// User-facing descriptions of a booking, shared by the app and the documents.

/** Formats as "Yusuf Rahman +1". */
export function formatGuestSummary(leadGuestName, guestCount) {
  const name = isolateText(leadGuestName);
  return guestCount > 1 ? `${name} +${guestCount - 1}` : name;
}

/** Formats as "440.00 × 3 nights × 1 room". */
export function formatRoomFormula({ nightlyRate, nights, rooms }) {
  return [formatAmount(nightlyRate), formatCount(nights, 'night'), formatCount(rooms, 'room')].join(
    ' × ',
  );
}

/** Formats the price of quantity 1, as "45.00 × 4 guests × 3 nights". */
export function formatAddOnFormula({ unitPrice, unitBasis }, { nights, rooms, guestCount }) {
  if (unitBasis === 'perStay') return `${formatAmount(unitPrice)} per stay`;
  const units =
    unitBasis === 'perNight' ? formatCount(rooms, 'room') : formatCount(guestCount, 'guest');
  return [formatAmount(unitPrice), units, formatCount(nights, 'night')].join(' × ');
}

/** Describes a hotel's policy, independently of any stay. */
export function describePolicy(cancellationPolicy) {
  if (!cancellationPolicy) return 'This hotel has no fixed policy. Our staff set the refund.';
  const { freeUntilDaysBefore, penaltyPercent } = cancellationPolicy;
  if (freeUntilDaysBefore === 0 || penaltyPercent === ZERO_AMOUNT) {
    return 'Free through the day of check-in.';
  }
  return `Free until ${formatCount(freeUntilDaysBefore, 'day')} before check-in. After that, ${formatPercent(penaltyPercent)} of the total is charged.`;
}

/**
 * Describes what cancelling a stay costs on `businessDate`, as `{ kind, title, detail }`.
 * `kind` is "free", "penalty" or "manual".
 */
export function describeCancellationTerms(booking, { businessDate, businessTimeZone }) {
  const { cancellationPolicy, freeCancellationDeadline, checkIn } = booking;
  if (!cancellationPolicy) {
    return {
      kind: 'manual',
      title: 'No fixed cancellation policy',
      detail: 'If you cancel, our staff set the refund',
    };
  }

  const percent = formatPercent(cancellationPolicy.penaltyPercent);
  const lastFreeDate =
    cancellationPolicy.penaltyPercent === ZERO_AMOUNT ? checkIn : freeCancellationDeadline;
  const isCurrentYear = lastFreeDate.slice(0, 4) === businessDate.slice(0, 4);
  const dateText = isCurrentYear ? formatWeekdayDate(lastFreeDate) : formatDate(lastFreeDate);
  if (businessDate > lastFreeDate) {
    return {
      kind: 'penalty',
      title: `Cancelling costs ${formatMoney(calculatePenalty(booking, businessDate))}`,
      detail: `${percent} of the total · was free through ${dateText}`,
    };
  }
  return {
    kind: 'free',
    title: `Free cancellation through ${dateText} (${formatTimeZone(businessTimeZone)})`,
    detail:
      lastFreeDate < checkIn
        ? `After that, ${percent} of the total is charged`
        : 'After that, it cannot be cancelled',
  };
}
