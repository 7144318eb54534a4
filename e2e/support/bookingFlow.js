/** Adds a per-person and a per-stay add-on to the hotel of a booking fixture. */
export async function createExtraAddOns(testServer, { hotel }) {
  await testServer.createAddOn({
    hotelId: hotel.id,
    name: 'Breakfast buffet',
    unitPrice: '45.00',
    unitBasis: 'perPersonNight',
  });
  await testServer.createAddOn({
    hotelId: hotel.id,
    name: 'Airport transfer',
    unitPrice: '180.00',
    unitBasis: 'perStay',
  });
}

export async function openNewBooking(app, hotelName) {
  await app.openTab('Hotels');
  await app.pressButton(new RegExp(hotelName));
  await app.pressButton('Book');
  await app.findByLabel('Full name').waitFor();
}

/** Enters 20 to 23 January 2027 for Yusuf and Amina Rahman. */
export async function fillStay(app) {
  await app.pressButton('Stay dates');
  await app.pressButton('Wednesday 20 January 2027');
  await app.pressButton('Saturday 23 January 2027');
  await app.pressButton('Done');
  await app.typeText('Full name', 'Yusuf Rahman');
  await app.pressButton('Nationality');
  await app.typeText('Country', 'indon');
  await app.pressOption('Indonesia');
  await app.pressButton('Add guest');
  await app.typeText('Full name', 'Amina Rahman');
}

/** Goes from the tabs to Confirm, and chooses 2 extra beds. */
export async function openConfirm(app, hotelName) {
  await openNewBooking(app, hotelName);
  await fillStay(app);
  await app.pressButton('Continue');
  await app.pressButton('Increase Extra bed');
  await app.pressButton('Increase Extra bed');
}
