import { addAmounts, calculatePercentage, multiplyAmount } from './money.js';
import { countNights } from './stay.js';

export const UNIT_BASES = ['perNight', 'perStay', 'perPersonNight'];
export const PRICING_RULE_TYPES = ['percentMarkup', 'fixedPerNight'];

/** Returns "scheduled", "inForce" or "ended". Both of the rule's dates are inclusive. */
export function getPricingRuleStatus({ validFrom, validTo }, date) {
  if (date < validFrom) return 'scheduled';
  return validTo !== null && date > validTo ? 'ended' : 'inForce';
}

/** Sorts a hotel's rule before a global one, then by latest validFrom, then by newest id. */
function compareRulePrecedence(left, right) {
  return (
    Number(right.hotelId !== null) - Number(left.hotelId !== null) ||
    right.validFrom.localeCompare(left.validFrom) ||
    Number(right.id) - Number(left.id)
  );
}

/** Returns the one rule of an agency that prices a stay, or undefined. Rules never stack. */
export function selectPricingRule(pricingRules, { hotelId, checkIn }) {
  return pricingRules
    .filter((rule) => rule.hotelId === null || rule.hotelId === hotelId)
    .filter((rule) => getPricingRuleStatus(rule, checkIn) === 'inForce')
    .sort(compareRulePrecedence)[0];
}

/** The result is rounded, so that nightlyRate × nights × rooms is exactly roomTotal. */
export function calculateNightlyRate(netRate, pricingRule) {
  if (!pricingRule) return netRate;
  const { type, value } = pricingRule;
  return addAmounts(
    netRate,
    type === 'percentMarkup' ? calculatePercentage(netRate, value) : value,
  );
}

export function calculateRoomTotal({ nightlyRate, nights, rooms }) {
  return multiplyAmount(nightlyRate, nights * rooms);
}

export function countStayUnits(unitBasis, { nights, rooms, guestCount }) {
  return { perNight: nights * rooms, perStay: 1, perPersonNight: nights * guestCount }[unitBasis];
}

export function calculateLineTotal({ unitPrice, stayUnits }, quantity) {
  return multiplyAmount(unitPrice, stayUnits * quantity);
}

/** Converts `[{ addOnId, quantity }]` to `{ [addOnId]: quantity }`. */
export function indexQuantities(addOns) {
  return Object.fromEntries(addOns.map(({ addOnId, quantity }) => [addOnId, quantity]));
}

export function getSelectedAddOns(addOns) {
  return addOns.filter((addOn) => addOn.quantity > 0);
}

/** Returns `quote` with its lines and totals recalculated for `quantities`, keyed by addOnId. */
export function applyQuantities(quote, quantities) {
  const addOns = quote.addOns.map((addOn) => {
    const quantity = quantities[addOn.addOnId] ?? 0;
    return { ...addOn, quantity, lineTotal: calculateLineTotal(addOn, quantity) };
  });
  const addOnTotal = addAmounts(...addOns.map((addOn) => addOn.lineTotal));
  return { ...quote, addOns, addOnTotal, grandTotal: addAmounts(quote.roomTotal, addOnTotal) };
}

/** Prices a BookingInput. `addOns` holds each bookable `{ addOnId, name, unitPrice, unitBasis }`. */
export function calculateQuote(bookingInput, { nightlyRate, addOns }) {
  const { rooms } = bookingInput;
  const guestCount = bookingInput.guests.length;
  const nights = countNights(bookingInput);
  const quote = {
    nights,
    rooms,
    guestCount,
    nightlyRate,
    roomTotal: calculateRoomTotal({ nightlyRate, nights, rooms }),
    addOns: addOns.map(({ addOnId, name, unitPrice, unitBasis }) => ({
      addOnId,
      name,
      unitPrice,
      unitBasis,
      stayUnits: countStayUnits(unitBasis, { nights, rooms, guestCount }),
    })),
  };
  return applyQuantities(quote, indexQuantities(bookingInput.addOns));
}
