import { subtractAmounts } from '@wakala/domain/money';
import { getAgency } from '@wakala/server/modules/agencies/access';
import { updateAgency } from '@wakala/server/modules/agencies/service';
import { updateHotel } from '@wakala/server/modules/hotels/service';
import { createInvite } from '@wakala/server/modules/invites/service';
import { createPricingRule } from '@wakala/server/modules/pricingRules/service';
import { updateRoomType } from '@wakala/server/modules/roomTypes/service';
import { createStopSale } from '@wakala/server/modules/stopSales/service';
import { postManualTransaction } from '@wakala/server/modules/wallets/service';
import { NEW_AGENCY } from './agencies.js';
import { cancelAtEstimate, confirmDraft, generateDraft } from './bookingActions.js';
import { HOTEL_NAMES } from './hotels.js';
import { AGENCY_NAMES } from './logins.js';
import { addAgency, postTopUp } from './records.js';

// These scenarios produce the states that random bookings may not.

const LOW_BALANCE = '100.00';

function scheduleAgencyChanges(simulation) {
  const { scheduleAction, getContext, getDate, staff, agenciesByName, hotelsByName } = simulation;

  scheduleAction(-45, () =>
    createPricingRule(getContext(staff.staffAdmin), {
      agencyId: agenciesByName[AGENCY_NAMES.rihlat].id,
      hotelId: hotelsByName[HOTEL_NAMES.qasr].id,
      type: 'fixedPerNight',
      value: '35.00',
      validFrom: getDate(-45),
      validTo: getDate(60),
    }),
  );
  scheduleAction(-21, () => {
    const agency = agenciesByName[AGENCY_NAMES.sahil];
    agency.shouldBook = false;
    return updateAgency(getContext(staff.staffAdmin), agency.id, { status: 'suspended' });
  });
  scheduleAction(-4, async () => {
    const agency = agenciesByName[AGENCY_NAMES.karwan];
    agency.shouldBook = false;
    const context = getContext(staff.finance);
    const { walletBalance } = await getAgency(context, agency.id);
    await postManualTransaction(context, agency.id, {
      type: 'adjustment',
      amount: subtractAmounts(LOW_BALANCE, walletBalance),
      note: 'Reconciled with the bank statement',
    });
  });
  scheduleAction(-2, async () =>
    postTopUp(simulation, await addAgency(simulation, NEW_AGENCY), '5000.00'),
  );
  scheduleAction(-2, () => {
    const admin = agenciesByName[AGENCY_NAMES.rihlat].users.find(
      ({ role }) => role === 'agencyAdmin',
    );
    return createInvite(getContext(admin), { email: 'reem@rihlat.example', role: 'agencyAgent' });
  });
  scheduleAction(-1, () =>
    postManualTransaction(getContext(staff.finance), agenciesByName[AGENCY_NAMES.rihlat].id, {
      type: 'adjustment',
      amount: '-25.00',
      note: 'Bank fee correction',
    }),
  );
}

function scheduleCatalogChanges({ scheduleAction, getContext, getDate, staff, hotelsByName }) {
  async function closeNights(hotelName, startOffset, endOffset) {
    const { roomTypes, stopSales } = hotelsByName[hotelName];
    const stopSale = await createStopSale(getContext(staff.reservations), {
      roomTypeId: roomTypes[0].id,
      startDate: getDate(startOffset),
      endDate: getDate(endOffset),
    });
    stopSales.push(stopSale);
  }

  scheduleAction(-35, () => {
    const hotel = hotelsByName[HOTEL_NAMES.dadan];
    hotel.isActive = false;
    return updateHotel(getContext(staff.reservations), hotel.id, { active: false });
  });
  scheduleAction(-30, () => closeNights(HOTEL_NAMES.alNoor, 20, 21));
  scheduleAction(-3, () => closeNights(HOTEL_NAMES.qasr, 40, 46));
  scheduleAction(-1, () => {
    const [roomType] = hotelsByName[HOTEL_NAMES.pearl].roomTypes;
    return updateRoomType(getContext(staff.reservations), roomType.id, {
      netRatePerNight: '680.00',
    });
  });
}

function scheduleFixedBookings(simulation) {
  const { scheduleAction, getDate, agenciesByName, hotelsByName } = simulation;

  async function bookStay(agencyName, hotelName, checkInOffset) {
    const draft = generateDraft(simulation, {
      agency: agenciesByName[agencyName],
      hotel: hotelsByName[hotelName],
      checkIn: getDate(checkInOffset),
    });
    return { draft, booking: await confirmDraft(simulation, draft) };
  }

  scheduleAction(-9, () => bookStay(AGENCY_NAMES.rihlat, HOTEL_NAMES.alNoor, 0));
  scheduleAction(-8, () => bookStay(AGENCY_NAMES.rihlat, HOTEL_NAMES.qasr, 1));
  scheduleAction(-7, () => bookStay(AGENCY_NAMES.rihlat, HOTEL_NAMES.rawshan, 12));
  for (const agencyName of [AGENCY_NAMES.rihlat, AGENCY_NAMES.bosphorus]) {
    scheduleAction(-6, async () => {
      const { draft, booking } = await bookStay(agencyName, HOTEL_NAMES.rawshan, 9);
      scheduleAction(-1, () => cancelAtEstimate(simulation, draft, booking));
    });
  }
}

export function scheduleScenarios(simulation) {
  scheduleAgencyChanges(simulation);
  scheduleCatalogChanges(simulation);
  scheduleFixedBookings(simulation);
}
