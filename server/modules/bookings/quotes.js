import { getFreeCancellationDeadline } from '@wakala/domain/cancellation';
import { calculateNightlyRate, calculateQuote, selectPricingRule } from '@wakala/domain/pricing';
import { findBlockingStopSale, findStayErrors } from '@wakala/domain/stay';
import sql from 'sql-template-tag';
import { ApiError, ValidationError } from '../../errors.js';
import { buildStopSalesSql } from '../hotels/queries.js';
import { buildApplicableRulesSql } from '../pricingRules/applicableRules.js';

/**
 * Loads an offer: a room type with its hotel, stop-sales, add-ons and the agency's nightly rate.
 * One statement reads it all, so a concurrent edit cannot produce a mix of old and new prices.
 */
export async function loadOffer(db, agencyId, { roomTypeId, checkIn }) {
  const row = await db.queryRow(sql`
    SELECT room_types.id AS room_type_id, room_types.name AS room_type_name, max_occupancy,
      net_rate_per_night, hotels.id AS hotel_id, hotels.name AS hotel_name, cancellation_policy,
      room_types.active AND hotels.active AS is_active,
      ${buildStopSalesSql(checkIn)} AS stop_sales,
      ${buildApplicableRulesSql(agencyId, sql`ARRAY[hotels.id]`)} AS pricing_rules,
      (
        SELECT coalesce(json_agg(json_build_object(
          'addOnId', id::text, 'name', name, 'unitPrice', unit_price::text,
          'unitBasis', unit_basis, 'active', active
        ) ORDER BY id), '[]')
        FROM add_ons WHERE hotel_id = hotels.id
      ) AS add_ons
    FROM room_types JOIN hotels ON hotels.id = room_types.hotel_id
    WHERE room_types.id = ${roomTypeId}`);
  if (!row) {
    throw new ValidationError(`roomTypeId (${roomTypeId}) does not exist`, {
      roomTypeId: 'Choose a room type',
    });
  }

  const { netRatePerNight, pricingRules, ...offer } = row;
  const pricingRule = selectPricingRule(pricingRules, { hotelId: offer.hotelId, checkIn });
  return { ...offer, nightlyRate: calculateNightlyRate(netRatePerNight, pricingRule) };
}

/** Checks the check-in date, the occupancy, and that each add-on belongs to the offer's hotel. */
export function assertInputFitsOffer(input, offer, businessDate) {
  const { maxOccupancy, hotelId } = offer;
  const fieldErrors = findStayErrors(input, { businessDate, maxOccupancy });
  if (fieldErrors.checkIn) {
    throw new ValidationError(
      `checkIn (${input.checkIn}) is not bookable on businessDate (${businessDate})`,
      fieldErrors,
    );
  }
  if (fieldErrors.guests) {
    throw new ValidationError(
      `guests (${input.guests.length}) exceed rooms (${input.rooms}) × maxOccupancy (${maxOccupancy})`,
      fieldErrors,
    );
  }
  input.addOns.forEach(({ addOnId }, index) => {
    if (!offer.addOns.some((addOn) => addOn.addOnId === addOnId)) {
      throw new ValidationError(`addOnId (${addOnId}) is not an add-on of hotel ${hotelId}`, {
        [`addOns.${index}.addOnId`]: 'This hotel does not offer that add-on',
      });
    }
  });
}

export function assertRoomTypeAvailable(offer, stay) {
  if (!offer.isActive) {
    throw new ApiError(
      'ROOM_TYPE_UNAVAILABLE',
      `roomTypeId (${offer.roomTypeId}) or its hotel is inactive`,
    );
  }
  const stopSale = findBlockingStopSale(offer.stopSales, stay);
  if (stopSale) {
    throw new ApiError(
      'ROOM_TYPE_UNAVAILABLE',
      `roomTypeId (${offer.roomTypeId}) is closed from ${stopSale.startDate} through ${stopSale.endDate}`,
    );
  }
}

/** Builds a Quote. It holds no net rate or pricing rule, so any role may see it. */
export function buildQuote(input, offer, agency) {
  const { nightlyRate, cancellationPolicy } = offer;
  return {
    agencyId: agency.id,
    agencyName: agency.name,
    hotelId: offer.hotelId,
    hotelName: offer.hotelName,
    roomTypeId: offer.roomTypeId,
    roomTypeName: offer.roomTypeName,
    ...calculateQuote(input, { nightlyRate, addOns: offer.addOns.filter((addOn) => addOn.active) }),
    cancellationPolicy,
    freeCancellationDeadline: getFreeCancellationDeadline(cancellationPolicy, input.checkIn),
    walletBalance: agency.walletBalance,
    creditLimit: agency.creditLimit,
  };
}

/** Validates a BookingInput and quotes it. A withdrawn add-on is left out of the quote. */
export async function quoteAtCurrentPrices({ db, businessDate }, agency, input) {
  const offer = await loadOffer(db, agency.id, input);
  assertInputFitsOffer(input, offer, businessDate);
  assertRoomTypeAvailable(offer, input);
  return buildQuote(input, offer, agency);
}
