import { formatPercent } from '@wakala/domain/money';
import { calculateNightlyRate, selectPricingRule } from '@wakala/domain/pricing';
import { normalizeSearchText } from '@wakala/domain/search';
import { formatCount } from '@wakala/domain/text';
import { resolveAgencyId } from '../../authorization.js';
import { runInTransaction } from '../../context.js';
import { findRow, insertRow, updateRow } from '../../database/statements.js';
import { NotFoundError } from '../../errors.js';
import { recordActivity } from '../activity/recordActivity.js';
import { getAgency } from '../agencies/access.js';
import { findApplicableRules } from '../pricingRules/applicableRules.js';
import { getVisibility, lockHotel, redactNetRate } from './access.js';
import { recordCatalogUpdate } from './catalogActivity.js';
import { findCities, findHotelAddOns, findHotelPage, findHotelRoomTypes } from './queries.js';

const CHANGE_FORMATTERS = {
  City: (hotel) => hotel.city,
  Stars: (hotel) => String(hotel.stars),
  Address: (hotel) => hotel.address || 'None',
  'Cancellation policy': (hotel) => formatPolicyValues(hotel.cancellationPolicy),
};

/** Always states both values, whereas `describePolicy` gives some policies the same text. */
function formatPolicyValues(policy) {
  if (!policy) return 'None';
  const days = formatCount(policy.freeUntilDaysBefore, 'day');
  return `Free until ${days} before, then ${formatPercent(policy.penaltyPercent)}`;
}

function buildSearchColumns({ name, city }) {
  return { searchText: normalizeSearchText(name), citySearchText: normalizeSearchText(city) };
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
    roomTypes: roomTypes.map((roomType) => ({
      ...redactNetRate(user, roomType),
      nightlyRate: calculateNightlyRate(roomType.netRatePerNight, pricingRule),
    })),
  };
}

/** `context.db` must be a transaction. */
export async function createHotel(context, fields) {
  const hotel = await insertRow(context.db, 'hotels', {
    address: '',
    ...fields,
    ...buildSearchColumns(fields),
  });
  await recordActivity(context, {
    type: 'catalog.hotelCreated',
    refId: hotel.id,
    summary: `Added ${hotel.name} in ${hotel.city}`,
  });
  return hotel;
}

export function updateHotel(requestContext, hotelId, fields) {
  return runInTransaction(requestContext, async (context) => {
    const oldHotel = await lockHotel(context.db, hotelId);
    const hotel = await updateRow(context.db, 'hotels', hotelId, {
      ...fields,
      ...buildSearchColumns({ ...oldHotel, ...fields }),
    });
    await recordCatalogUpdate(context, {
      type: 'catalog.hotelUpdated',
      hotelId,
      subject: hotel.name,
      changeFormatters: CHANGE_FORMATTERS,
      oldRecord: oldHotel,
      newRecord: hotel,
    });
    return hotel;
  });
}
