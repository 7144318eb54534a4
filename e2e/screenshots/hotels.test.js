import { test } from '../support/fixtures.js';

const OTHER_HOTELS = [
  { name: 'Corniche Pearl Resort', city: 'Jeddah', netRatePerNight: '680.00' },
  { name: 'Dadan Desert Lodge', city: 'AlUla', stars: 4, active: false, netRatePerNight: '920.00' },
  { name: 'Najd Business Suites', city: 'Riyadh', stars: 4, netRatePerNight: '330.00' },
  { name: 'Qasr Al Madinah', city: 'Madinah', netRatePerNight: '1150.00' },
];

/** Creates five hotels, of which Al Noor Towers has several room types, add-ons and stop-sales. */
async function createCatalog(testServer, role) {
  const { createAddOn, createBookingFixture, createHotel, createRoomType, createStopSale } =
    testServer;
  const fixture = await createBookingFixture({ role });
  const hotelId = fixture.hotel.id;
  const roomTypeId = fixture.roomType.id;
  await createRoomType({
    hotelId,
    name: 'Haram View King',
    maxOccupancy: 2,
    netRatePerNight: '650.00',
  });
  await createRoomType({
    hotelId,
    name: 'Family Suite',
    maxOccupancy: 5,
    netRatePerNight: '950.00',
  });
  await createRoomType({ hotelId, name: 'Economy Triple', active: false });
  await createAddOn({
    hotelId,
    name: 'Breakfast buffet',
    unitPrice: '45.00',
    unitBasis: 'perPersonNight',
  });
  await createAddOn({
    hotelId,
    name: 'Airport transfer',
    unitPrice: '180.00',
    unitBasis: 'perStay',
  });
  await createAddOn({ hotelId, name: 'Valet parking', active: false });
  await createStopSale({ roomTypeId, startDate: '2027-01-28', endDate: '2027-01-29' });
  await createStopSale({ roomTypeId, startDate: '2027-03-01', endDate: '2027-03-10' });
  for (const { netRatePerNight, ...fields } of OTHER_HOTELS) {
    await createRoomType({ hotelId: (await createHotel(fields)).id, netRatePerNight });
  }
  return fixture;
}

async function openHotelsTab(app, user) {
  await app.signIn(user);
  await app.openTab('Hotels');
}

test('an agent browses hotels', async ({ app, testServer, captureScreen }) => {
  const { user } = await createCatalog(testServer, 'agencyAgent');
  await testServer.createHotel({
    name: 'Bayt Al Balad',
    city: 'Jeddah',
    stars: 3,
    cancellationPolicy: null,
  });
  await openHotelsTab(app, user);
  await app.waitForText('Al Noor Towers');
  await captureScreen('hotels-agency');

  await app.typeText('Hotel name', 'marina');
  await app.waitForText('No matches');
  await captureScreen('hotels-no-matches');

  await app.pressButton('Clear filters');
  await app.pressButton(/Bayt Al Balad/);
  await app.waitForText('Room types');
  await captureScreen('hotel-detail-no-rooms');

  await app.pressButton('Back');
  await app.pressButton(/Al Noor Towers/);
  await app.waitForText('Family Suite');
  await captureScreen('hotel-detail-agency');

  await app.setOnline(false);
  await app.waitForText('Offline');
  await captureScreen('hotel-detail-offline');

  await app.pressButton('Back');
  await captureScreen('hotels-offline');

  await app.pressButton(/Corniche Pearl Resort/);
  await captureScreen('hotel-detail-offline-uncached');
});

test('hotels are loading', async ({ app, testServer, captureScreen }) => {
  await app.stallRequests('/hotels');
  await openHotelsTab(app, (await createCatalog(testServer, 'agencyAgent')).user);
  await captureScreen('hotels-loading');
});

test('hotels fail to load', async ({ app, testServer, captureScreen }) => {
  await app.failRequests('/hotels');
  await openHotelsTab(app, await testServer.createUser());
  await app.waitForText('Try again');
  await captureScreen('hotels-failed');
});

test('staff add the first hotel', async ({ app, testServer, captureScreen }) => {
  await openHotelsTab(app, await testServer.createUser({ role: 'reservations' }));
  await app.waitForText('No hotels');
  await captureScreen('hotels-empty');

  await app.pressButton('Add a hotel');
  await app.pressButton('Save hotel');
  await captureScreen('hotel-add-errors');

  await app.typeText('Name', 'Al Noor Towers');
  await app.typeText('City', 'Makkah');
  await app.typeText('Street address (optional)', 'Ibrahim Al Khalil Road');
  await app.pressOption('4 stars');
  await app.typeText(/^Free until/, '7');
  await app.typeText(/^Penalty/, '50');
  await captureScreen('hotel-add');

  await app.pressButton('Save hotel');
  await app.waitForText('Room types');
  await captureScreen('hotel-added');

  await app.pressButton('Add room type');
  await app.typeText('Net rate per night', '1.620');
  await app.pressButton('Save room type');
  await captureScreen('room-type-add-errors');

  await app.typeText('Name', 'Deluxe Twin');
  await app.typeText('Guests per room', '3');
  await app.typeText('Net rate per night', '400');
  await app.failRequests('/room-types');
  await app.pressButton('Save room type');
  await app.waitForText('Retry');
  await captureScreen('room-type-add-failed');
});

test('staff edit a hotel', async ({ app, testServer, captureScreen }) => {
  await openHotelsTab(app, (await createCatalog(testServer, 'reservations')).user);
  await app.waitForText('Al Noor Towers');
  await captureScreen('hotels-staff');

  await app.pressButton(/Al Noor Towers/);
  await app.waitForText('Family Suite');
  await captureScreen('hotel-detail-staff');

  await app.pressButton('Edit Deluxe Twin');
  await captureScreen('room-type-edit');

  await app.pressButton('Close');
  await app.scrollToText('New add-on');
  await captureScreen('hotel-detail-staff-add-ons');

  await app.pressButton('New add-on');
  await captureScreen('add-on-add');

  await app.pressButton('Close');
  await app.pressButton('Edit Breakfast buffet');
  await captureScreen('add-on-edit');

  await app.pressButton('Close');
  await app.pressButton('Edit hotel');
  await app.findByRole('switch', 'Active').click();
  await captureScreen('hotel-edit');

  await app.pressButton('Save changes');
  await app.scrollToText('This hotel is inactive');
  await captureScreen('hotel-detail-inactive');
});

test('staff close and reopen nights', async ({ app, testServer, captureScreen }) => {
  await openHotelsTab(app, (await createCatalog(testServer, 'reservations')).user);
  await app.pressButton(/Al Noor Towers/);
  await app.pressButton('Availability');
  await captureScreen('availability');

  await app.pressButton('Monday 18 January 2027');
  await app.pressButton('Thursday 21 January 2027');
  await captureScreen('availability-close');

  await app.pressOption(/1 – 10 Mar/);
  await captureScreen('availability-reopen');

  await app.pressOption('Haram View King');
  await app.stallRequests('/stop-sales');
  await app.pressButton('Close 10 nights');
  await captureScreen('availability-submitting');
});

test('long names and large amounts', async ({ app, testServer, captureScreen }) => {
  const { user, roomType, addOn, pricingRule } = await testServer.createBookingFixture({
    name: 'Dar Al Tawhid Royal Clock Tower Residences and Suites Makkah',
    city: 'King Abdullah Economic City',
    address: 'King Abdul Aziz Endowment, Abraj Al Bait Complex, Ajyad Street',
  });
  await testServer.updateRecord('pricing_rules', pricingRule.id, { value: '1000.00' });
  await testServer.updateRecord('room_types', roomType.id, {
    name: 'Presidential Three-Bedroom Suite with Kaaba View',
    netRatePerNight: '1000000.00',
  });
  await testServer.updateRecord('add_ons', addOn.id, {
    name: 'خدمة النقل الخاص من مطار الملك عبد العزيز',
    unitPrice: '1000000.00',
  });
  await openHotelsTab(app, user);
  await app.waitForText('from');
  await captureScreen('hotels-long-names');

  await app.pressButton(/Dar Al Tawhid/);
  await app.waitForText('Room types');
  await captureScreen('hotel-detail-long-names');
});
