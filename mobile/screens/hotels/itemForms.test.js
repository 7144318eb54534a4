import { screen } from '@testing-library/react-native';
import { fireEventAndFlush, pressButton, pressOption, typeText } from '../../testing/interactions';
import { openHotel } from '../../testing/openHotel';

const { createBookingFixture } = testServer;

async function openHotelAsStaff() {
  const fixture = await createBookingFixture({ role: 'reservations' });
  return { ...fixture, ...(await openHotel(fixture)) };
}

async function fillNewRoomType(netRate) {
  await pressButton('Add room type');
  await typeText('Name', 'Family Suite');
  await typeText('Guests per room', '5');
  await typeText('Net rate per night', netRate);
}

test('finance staff have no edit or add buttons', async () => {
  await openHotel(await createBookingFixture({ role: 'finance' }));

  expect(
    screen.queryByRole('button', { name: /^(Edit|Add|New|Availability)/ }),
  ).not.toBeOnTheScreen();
});

describe('room types', () => {
  test('a new room type is listed with the rate as typed', async () => {
    await openHotelAsStaff();
    await fillNewRoomType('١٢٥٠٫٥٠');

    await pressButton('Save room type');

    expect(await screen.findByRole('radio', { name: /Family Suite/ })).toHaveTextContent(
      /SAR 1,250\.50/,
    );
  });

  test('an ambiguous rate gets a message that names the cause', async () => {
    await openHotelAsStaff();
    await fillNewRoomType('1.620');

    await pressButton('Save room type');

    expect(await screen.findByText(/1\.620 can be read two ways/)).toBeOnTheScreen();
  });

  test('a retry after a lost response creates one room type', async () => {
    const { client, hotel, network } = await openHotelAsStaff();
    await fillNewRoomType('950');
    network.dropNextResponse('POST /room-types');
    await pressButton('Save room type');

    await pressButton('Retry');

    await screen.findByText('Family Suite added');
    const { body } = await client.get('/room-types', { hotelId: hotel.id });
    expect(body.items.map(({ name }) => name)).toEqual(['Deluxe Twin', 'Family Suite']);
  });

  test('a rate that is reverted after a lost response is saved', async () => {
    const { network, roomType } = await openHotelAsStaff();
    await pressButton('Edit Deluxe Twin');
    await typeText('Net rate per night', '4000');
    network.dropNextResponse(`PATCH /room-types/${roomType.id}`);
    await pressButton('Save changes');
    await screen.findByRole('radio', { name: /SAR 4,000\.00/ });

    await typeText('Net rate per night', '400');
    await pressButton('Save changes');

    expect(await screen.findByRole('radio', { name: /SAR 400\.00/ })).toBeOnTheScreen();
  });

  test('a deactivated room type cannot be booked', async () => {
    await openHotelAsStaff();
    await pressButton('Edit Deluxe Twin');
    await fireEventAndFlush(screen.getByLabelText('Active'), 'valueChange', false);

    await pressButton('Save changes');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
  });
});

describe('add-ons', () => {
  test('a new add-on is listed with its price and unit basis', async () => {
    await openHotelAsStaff();
    await pressButton('New add-on');
    await typeText('Name', 'Airport transfer');
    await typeText('Price', '1,620');
    await pressOption(/Per stay/);

    await pressButton('Save add-on');

    expect(await screen.findByText('1,620.00')).toBeOnTheScreen();
    expect(screen.getByText('Per stay')).toBeOnTheScreen();
  });

  test('the example follows the chosen unit basis', async () => {
    await openHotelAsStaff();
    await pressButton('Edit Extra bed');

    await pressOption(/Per person per night/);

    expect(screen.getByText('Example: SAR 600.00')).toBeOnTheScreen();
    expect(screen.getByText('50.00 × 4 guests × 3 nights')).toBeOnTheScreen();
  });

  test('a failed save keeps the form', async () => {
    const { addOn, network } = await openHotelAsStaff();
    await pressButton('Edit Extra bed');
    await typeText('Price', '12,50');
    network.failNextRequest(`PATCH /add-ons/${addOn.id}`);

    await pressButton('Save changes');

    expect(await screen.findByText('Can’t reach Wakala')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('12,50');
  });

  test('a price edit keeps a concurrent rename', async () => {
    const { addOn, client } = await openHotelAsStaff();
    await pressButton('Edit Extra bed');
    await typeText('Price', '12,50');
    await client.patch(`/add-ons/${addOn.id}`, { name: 'Rollaway bed' });

    await pressButton('Save changes');

    expect(await screen.findByText('12.50')).toBeOnTheScreen();
    expect(screen.getByText('Rollaway bed')).toBeOnTheScreen();
  });
});
