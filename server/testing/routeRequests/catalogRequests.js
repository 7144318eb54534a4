import { randomUUID } from 'node:crypto';

const CLOSED_NIGHTS = { startDate: '2027-06-01', endDate: '2027-06-05' };

function buildHotel() {
  return {
    name: `Hotel ${randomUUID()}`,
    city: 'Makkah',
    stars: 4,
    address: 'Ajyad Street',
    active: true,
    cancellationPolicy: { freeUntilDaysBefore: 5, penaltyPercent: '25.00' },
  };
}

function buildRoomType({ hotel }) {
  return {
    hotelId: hotel.id,
    name: `Room ${randomUUID()}`,
    maxOccupancy: 4,
    netRatePerNight: '461.23',
    active: true,
  };
}

function buildAddOn({ hotel }) {
  return {
    hotelId: hotel.id,
    name: `Add-on ${randomUUID()}`,
    unitPrice: '45.00',
    unitBasis: 'perStay',
    active: true,
  };
}

export const CATALOG_REQUESTS = {
  'GET /hotels': () => ({ query: { city: 'Makkah', search: '', limit: 100 } }),
  'GET /hotels/cities': () => ({}),
  'GET /hotels/:id': ({ hotel, agency }) => ({
    params: { id: hotel.id },
    query: { agencyId: agency.id, checkIn: '2027-01-20' },
  }),
  'POST /hotels': () => ({ body: buildHotel() }),
  'PATCH /hotels/:id': ({ hotel }) => ({ params: { id: hotel.id }, body: buildHotel() }),
  'GET /room-types': ({ hotel }) => ({ query: { hotelId: hotel.id, limit: 100 } }),
  'POST /room-types': (fixture) => ({ body: buildRoomType(fixture) }),
  'PATCH /room-types/:id': (fixture) => ({
    params: { id: fixture.roomType.id },
    body: buildRoomType(fixture),
  }),
  'GET /add-ons': ({ hotel }) => ({ query: { hotelId: hotel.id, limit: 100 } }),
  'POST /add-ons': (fixture) => ({ body: buildAddOn(fixture) }),
  'PATCH /add-ons/:id': (fixture) => ({
    params: { id: fixture.addOn.id },
    body: buildAddOn(fixture),
  }),
  'POST /stop-sales': async ({ createRoomType, hotel }) => {
    const roomType = await createRoomType({ hotelId: hotel.id });
    return { body: { roomTypeId: roomType.id, ...CLOSED_NIGHTS } };
  },
  'DELETE /stop-sales/:id': async ({ createStopSale, roomType }) => {
    const { id } = await createStopSale({ roomTypeId: roomType.id, ...CLOSED_NIGHTS });
    return { params: { id }, query: CLOSED_NIGHTS };
  },
};
