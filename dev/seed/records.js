import { normalizeSearchText } from '@wakala/domain/search';
import { insertRow } from '@wakala/server/database/statements';
import { createAddOn } from '@wakala/server/modules/addOns/service';
import { createAgency } from '@wakala/server/modules/agencies/service';
import { hashPassword } from '@wakala/server/modules/auth/passwords';
import { createHotel } from '@wakala/server/modules/hotels/service';
import { createRoomType } from '@wakala/server/modules/roomTypes/service';
import { postManualTransaction } from '@wakala/server/modules/wallets/service';
import { ESTABLISHED_AGENCIES, USERS } from './agencies.js';
import { HOTELS } from './hotels.js';
import { DEV_PASSWORD } from './logins.js';

/** Inserts the users of `agency`, or the staff when it is undefined. */
async function insertUsers({ db, now }, agency) {
  const users = [];
  for (const user of USERS.filter(({ agencyName }) => agencyName === (agency?.name ?? null))) {
    const { email, displayName, role, status } = user;
    const row = await insertRow(db, 'users', {
      email,
      displayName,
      searchText: normalizeSearchText(displayName),
      passwordHash: await hashPassword(DEV_PASSWORD),
      role,
      status,
      agencyId: agency?.id,
      createdAt: now,
    });
    users.push(row);
  }
  return users;
}

async function addHotel(simulation, { roomTypes, addOns, ...fields }) {
  const context = simulation.getContext(simulation.staff.reservations);
  const { id: hotelId, name } = await createHotel(context, fields);
  const hotel = { id: hotelId, isActive: true, roomTypes: [], addOns: [], stopSales: [] };
  for (const roomType of roomTypes) {
    hotel.roomTypes.push(await createRoomType(context, { ...roomType, hotelId }));
  }
  for (const addOn of addOns) hotel.addOns.push(await createAddOn(context, { ...addOn, hotelId }));
  simulation.hotelsByName[name] = hotel;
}

export async function addAgency(simulation, { fields, ...bookingBehavior }) {
  const context = simulation.getContext(simulation.staff.staffAdmin);
  const row = await createAgency(context, fields);
  const users = (await insertUsers(context, row)).filter((user) => user.status === 'active');
  const agency = { id: row.id, shouldBook: true, users, ...bookingBehavior };
  simulation.agenciesByName[row.name] = agency;
  return agency;
}

export function postTopUp({ getContext, staff, random }, agency, amount) {
  const note = `Bank transfer ${random.integer({ min: 10_000, max: 99_999 })}`;
  return postManualTransaction(getContext(staff.finance), agency.id, {
    type: 'topup',
    amount,
    note,
  });
}

export async function addInitialRecords(simulation) {
  for (const user of await insertUsers(simulation.getContext())) {
    if (user.role) simulation.staff[user.role] = user;
  }
  for (const hotel of HOTELS) await addHotel(simulation, hotel);
  for (const agency of ESTABLISHED_AGENCIES) await addAgency(simulation, agency);
}
