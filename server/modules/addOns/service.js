import { UNIT_BASIS_LABELS } from '@wakala/domain/labels';
import { MAX_ADD_ONS_PER_HOTEL } from '@wakala/domain/limits';
import { formatMoney } from '@wakala/domain/money';
import { insertRow } from '../../database/statements.js';
import { ValidationError } from '../../errors.js';
import { recordActivity } from '../activity/recordActivity.js';
import { lockHotel } from '../hotels/access.js';
import { listHotelItems, updateHotelItem } from '../hotels/hotelItems.js';
import { findHotelAddOns } from '../hotels/queries.js';

const ITEM_TYPE = {
  tableName: 'add_ons',
  idName: 'addOnId',
  updateEventType: 'catalog.addOnUpdated',
  changeFormatters: { Price: formatPrice },
};

/** Formats as "SAR 50.00 per room per night". */
function formatPrice({ unitPrice, unitBasis }) {
  return `${formatMoney(unitPrice)} ${UNIT_BASIS_LABELS[unitBasis].toLowerCase()}`;
}

/** The lock on the hotel makes concurrent creates count one after another. */
async function assertBelowAddOnLimit(db, lockedHotel) {
  const addOns = await findHotelAddOns(db, lockedHotel.id, { shouldIncludeInactive: true });
  if (addOns.length >= MAX_ADD_ONS_PER_HOTEL) {
    throw new ValidationError(`hotelId (${lockedHotel.id}) already has ${addOns.length} add-ons`, {
      hotelId: `A hotel can have at most ${MAX_ADD_ONS_PER_HOTEL} add-ons`,
    });
  }
}

export function listAddOns(context, query) {
  return listHotelItems(context, ITEM_TYPE, query);
}

/** `context.db` must be a transaction. */
export async function createAddOn(context, fields) {
  const hotel = await lockHotel(context.db, fields.hotelId);
  await assertBelowAddOnLimit(context.db, hotel);
  const addOn = await insertRow(context.db, ITEM_TYPE.tableName, fields);
  await recordActivity(context, {
    type: 'catalog.addOnCreated',
    refId: hotel.id,
    summary: `Added ${addOn.name} to ${hotel.name} at ${formatPrice(addOn)}`,
  });
  return addOn;
}

export function updateAddOn(context, addOnId, fields) {
  return updateHotelItem(context, ITEM_TYPE, addOnId, fields);
}
