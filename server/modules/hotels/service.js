import { hasPermission } from '@wakala/domain/permissions';
import { calculateNightlyRate, selectPricingRule } from '@wakala/domain/pricing';
import { resolveAgencyId } from '../../authorization.js';
import { findRow } from '../../database/statements.js';
import { NotFoundError } from '../../errors.js';
import { getAgency } from '../agencies/access.js';
import { findApplicableRules } from '../pricingRules/applicableRules.js';
import { findCities, findHotelAddOns, findHotelPage, findHotelRoomTypes } from './queries.js';

function getVisibility(user) {
  return { shouldIncludeInactive: hasPermission(user, 'viewInactiveCatalog') };
}

/** `lowestNightlyRate` is marked up for an agency role, and net for staff. */
export async function listHotels({ db, user, businessDate }, query) {
  const page = await findHotelPage(db, { ...query, ...getVisibility(user) });
  const hotelIds = page.items.map((hotel) => hotel.id);
  const pricingRules = user.agencyId ? await findApplicableRules(db, user.agencyId, hotelIds) : [];
  const items = page.items.map(({ lowestNetRate, ...hotel }) => {
    const pricingRule = selectPricingRule(pricingRules, {
      hotelId: hotel.id,
      checkIn: businessDate,
    });
    return {
      ...hotel,
      lowestNightlyRate: lowestNetRate && calculateNightlyRate(lowestNetRate, pricingRule),
    };
  });
  return { ...page, items };
}

export async function listCities({ db, user }) {
  return { items: await findCities(db, getVisibility(user)), nextCursor: null };
}

/** `nightlyRate` is the agency's rate for `checkIn`, or the net rate when staff name no agency. */
export async function getHotel(context, hotelId, query = {}) {
  const { db, user, businessDate } = context;
  const agencyId = resolveAgencyId(user, query.agencyId);
  if (query.agencyId) await getAgency(context, agencyId);

  const visibility = getVisibility(user);
  const hotel = await findRow(db, 'hotels', hotelId);
  if (!hotel || !(hotel.active || visibility.shouldIncludeInactive)) {
    throw new NotFoundError('hotelId', hotelId);
  }

  const pricingRules = agencyId ? await findApplicableRules(db, agencyId, [hotelId]) : [];
  const pricingRule = selectPricingRule(pricingRules, {
    hotelId,
    checkIn: query.checkIn ?? businessDate,
  });
  const roomTypes = await findHotelRoomTypes(db, hotelId, { ...visibility, businessDate });
  return {
    ...hotel,
    addOns: await findHotelAddOns(db, hotelId, visibility),
    roomTypes: roomTypes.map(({ netRatePerNight, ...roomType }) => ({
      ...roomType,
      nightlyRate: calculateNightlyRate(netRatePerNight, pricingRule),
      ...(hasPermission(user, 'viewNetRates') && { netRatePerNight }),
    })),
  };
}
