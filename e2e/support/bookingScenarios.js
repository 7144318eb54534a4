const GIVEN_NAMES = ['Abdulrahman', 'Siti Nurhaliza', 'Muhammad', 'Fatimah', 'Ibrahim', 'Khadijah'];
const FAMILY_NAMES = ['bin Abdulaziz Al Mutairi', 'Wijaya', 'Santoso', 'Hidayat', 'Kusuma'];

/** A booking fixture with long names, 30 guests and a total of eight digits. */
export async function createOversizedFixture(testServer, fixtureOptions) {
  const fixture = await testServer.createBookingFixture({
    name: 'The Royal Clock Tower Residences and Conference Suites Makkah',
    address: 'King Abdul Aziz Endowment, Abraj Al Bait Complex, Ajyad Street, Al Haram District',
    walletBalance: '99000000.00',
    ...fixtureOptions,
  });
  await testServer.updateRecord('agencies', fixture.agency.id, {
    name: 'Nusantara International Umrah and Hajj Travel Services Ltd',
  });
  await testServer.updateRecord('room_types', fixture.roomType.id, {
    name: 'Presidential Suite with Panoramic Haram View',
    maxOccupancy: 4,
    netRatePerNight: '98765.43',
  });
  const guests = FAMILY_NAMES.flatMap((familyName) =>
    GIVEN_NAMES.map((givenName, index) => ({
      fullName: `${givenName} ${familyName}`,
      nationality: 'ID',
      type: index < 4 ? 'adult' : 'child',
    })),
  );
  const stay = { checkOut: '2027-02-19', rooms: 9, guests };
  return { ...fixture, bookingInput: { ...fixture.bookingInput, ...stay } };
}

async function createHotelFixture(testServer, fixture, hotelFields) {
  const hotel = await testServer.createHotel(hotelFields);
  const roomType = await testServer.createRoomType({
    hotelId: hotel.id,
    netRatePerNight: '680.00',
  });
  return {
    ...fixture,
    bookingInput: { ...fixture.bookingInput, roomTypeId: roomType.id, addOns: [] },
  };
}

function createStay(checkIn, checkOut, fullNames) {
  const guests = fullNames.map((fullName) => ({ fullName, nationality: 'SA', type: 'adult' }));
  return { checkIn, checkOut, guests };
}

/** Gives one agency a confirmed and a pending booking, and one with each kind of refund. */
export async function createMixedBookings(testServer) {
  const { cancelBooking, createConfirmedBooking, createPendingBooking } = testServer;
  const fixture = await testServer.createBookingFixture({ walletBalance: '50000.00' });
  const resortFixture = await createHotelFixture(testServer, fixture, {
    name: 'Corniche Pearl Resort',
  });
  const noPolicyFixture = await createHotelFixture(testServer, fixture, {
    name: 'Qasr Al Madinah',
    cancellationPolicy: null,
  });

  for (const [hotelFixture, stay] of [
    [fixture, createStay('2027-01-10', '2027-01-14', ['Bilal Chaudhry'])],
    [noPolicyFixture, createStay('2027-01-28', '2027-02-02', ['Nadia Benali', 'Karim Benali'])],
    [resortFixture, createStay('2027-01-15', '2027-01-17', ['Elif Şahin'])],
  ]) {
    await cancelBooking(fixture, await createConfirmedBooking(hotelFixture, stay));
  }
  await createPendingBooking(
    noPolicyFixture,
    createStay('2027-02-04', '2027-02-09', ['محمد عبد الله', 'سارة عبد الله', 'ليان عبد الله']),
  );
  await createConfirmedBooking(fixture);
  return fixture;
}
