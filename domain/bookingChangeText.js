import { getCountryName } from './countries.js';
import { formatDate, formatDateRange } from './dates.js';
import { GUEST_TYPE_LABELS } from './labels.js';
import {
  ZERO_AMOUNT,
  formatAmount,
  formatMoney,
  getAbsoluteAmount,
  isPositiveAmount,
} from './money.js';
import { indexQuantities } from './pricing.js';
import { isolateText } from './text.js';

// A change is `{ label, oldValue, newValue }`, as user-facing text.

function formatGuest({ fullName, type, nationality }) {
  return `${isolateText(fullName)} (${GUEST_TYPE_LABELS[type]}, ${getCountryName(nationality)})`;
}

/** Returns the multiset difference, since two guests can have the same name. */
function subtractItems(items, removedItems) {
  const remainingItems = [...items];
  for (const item of removedItems) {
    if (remainingItems.includes(item)) remainingItems.splice(remainingItems.indexOf(item), 1);
  }
  return remainingItems;
}

/** Lists only the guests that differ, so one corrected name among 30 is one change. */
function listGuestChanges(oldGuests, newGuests) {
  const oldTexts = oldGuests.map(formatGuest);
  const newTexts = newGuests.map(formatGuest);
  const removedTexts = subtractItems(oldTexts, newTexts);
  const addedTexts = subtractItems(newTexts, oldTexts);
  const changeCount = Math.max(removedTexts.length, addedTexts.length);
  if (changeCount === 0) {
    return [{ label: 'Guest order', oldValue: oldTexts.join(', '), newValue: newTexts.join(', ') }];
  }
  return Array.from({ length: changeCount }, (_, index) => ({
    label: 'Guest',
    oldValue: removedTexts[index] ?? 'None',
    newValue: addedTexts[index] ?? 'Removed',
  }));
}

function listAddOnChanges(booking, quote) {
  const oldQuantities = indexQuantities(booking.addOns);
  const newQuantities = indexQuantities(quote.addOns);
  const namesById = new Map([
    ...booking.addOns.map((line) => [line.addOnId, line.nameSnapshot]),
    ...quote.addOns.map((line) => [line.addOnId, line.name]),
  ]);
  const formatQuantity = (quantity) => (quantity ? String(quantity) : 'None');
  return [...namesById].map(([addOnId, name]) => ({
    label: name,
    oldValue: formatQuantity(oldQuantities[addOnId]),
    newValue: formatQuantity(newQuantities[addOnId]),
  }));
}

function omitUnchangedValues(changes) {
  return changes.filter(({ oldValue, newValue }) => oldValue !== newValue);
}

/** Lists the changes that do not depend on add-on quantities. */
export function listStayChanges(booking, stay, quote) {
  const compareField = (label, formatValue) => ({
    label,
    oldValue: formatValue(booking),
    newValue: formatValue({ ...quote, ...stay }),
  });
  const changes = omitUnchangedValues([
    compareField('Dates', ({ checkIn, checkOut }) => formatDateRange(checkIn, checkOut)),
    compareField(
      'Free cancellation through',
      ({ freeCancellationDeadline: date }) => date && formatDate(date),
    ),
    compareField('Rooms', ({ rooms }) => String(rooms)),
    ...listGuestChanges(booking.guests, stay.guests),
  ]);

  // Room types are compared by id, since two of them can have the same name.
  if (booking.roomTypeId === stay.roomTypeId) return changes;
  return [compareField('Room type', ({ roomTypeName }) => roomTypeName), ...changes];
}

/** Lists what `stay` and its priced `quote` change in `booking`. It is empty if they change nothing. */
export function listBookingChanges(booking, stay, quote) {
  const totalChange = {
    label: 'Total',
    oldValue: formatAmount(booking.grandTotal),
    newValue: formatAmount(quote.grandTotal),
  };
  return [
    ...listStayChanges(booking, stay, quote),
    ...omitUnchangedValues([...listAddOnChanges(booking, quote), totalChange]),
  ];
}

/** Formats a total's `difference` as "SAR 540.00 debited", "SAR 540.00 refunded" or "Total unchanged". */
export function describeSettlement(difference) {
  if (difference === ZERO_AMOUNT) return 'Total unchanged';
  const verb = isPositiveAmount(difference) ? 'debited' : 'refunded';
  return `${formatMoney(getAbsoluteAmount(difference))} ${verb}`;
}
