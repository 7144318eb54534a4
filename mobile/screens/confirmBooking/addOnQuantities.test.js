import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import AddOnCard from '../../components/booking/AddOnCard';
import { fireEventAndFlush, pressButton } from '../../testing/interactions';
import { openConfirm } from '../../testing/openConfirm';

const { createBookingFixture, createAddOn } = testServer;

function getPlusButton() {
  return screen.getByRole('button', { name: 'Increase Extra bed' });
}

function tapPlusInOneFrame(tapCount) {
  const plusButton = getPlusButton();
  act(() => Array.from({ length: tapCount }).forEach(() => fireEvent.press(plusButton)));
}

async function createFixtureWithAddOns(addOnCount) {
  const fixture = await createBookingFixture();
  for (let index = 1; index < addOnCount; index += 1) {
    await createAddOn({ hotelId: fixture.hotel.id, name: `Service ${index}` });
  }
  return fixture;
}

test('acceptance 2: 3 nights at 400 net with a 10% markup cost 1,320.00', async () => {
  await openConfirm(await createBookingFixture());

  expect(screen.getByText('440.00 × 3 nights × 1 room')).toBeOnTheScreen();
  expect(screen.getByText('1,320.00')).toBeOnTheScreen();
});

test('acceptance 3: two taps on plus show 300.00 and 1,620.00 at once', async () => {
  await openConfirm(await createBookingFixture());

  tapPlusInOneFrame(2);

  expect(within(screen.getByTestId('add-on-Extra bed')).getByText('300.00')).toBeOnTheScreen();
  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 1,620.00');
  expect(screen.getByText('After booking 3,380.00')).toBeOnTheScreen();
});

test('acceptance 4: minus is disabled at quantity 0', async () => {
  await openConfirm(await createBookingFixture());

  expect(screen.getByRole('button', { name: 'Decrease Extra bed' })).toBeDisabled();
});

test('acceptance 4: an add-on stepped back to 0 is absent from the saved booking', async () => {
  const fixture = await createBookingFixture();
  await openConfirm(fixture);
  await pressButton('Increase Extra bed');
  await pressButton('Decrease Extra bed');

  await pressButton('Confirm');

  await screen.findByText('Booking confirmed');
  const [{ id }] = (await fixture.client.get('/bookings')).body.items;
  expect((await fixture.client.get(`/bookings/${id}`)).body.addOns).toHaveLength(0);
});

test('rapid taps stop at 20, where plus is disabled', async () => {
  await openConfirm(await createBookingFixture());

  tapPlusInOneFrame(25);

  expect(screen.getByLabelText('Extra bed')).toHaveAccessibilityValue({ text: '20' });
  expect(getPlusButton()).toBeDisabled();
});

test('a tap requests no quote', async () => {
  const { network } = await openConfirm(await createBookingFixture());

  await pressButton('Increase Extra bed');

  expect(network.countRequests('POST /bookings/quote')).toBe(1);
});

test('each step gives a haptic tick', async () => {
  await openConfirm(await createBookingFixture());

  tapPlusInOneFrame(3);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(3);
});

test('holding plus repeats up to the maximum', async () => {
  await openConfirm(await createBookingFixture());

  await fireEventAndFlush(getPlusButton(), 'longPress');

  await waitFor(() =>
    expect(screen.getByLabelText('Extra bed')).toHaveAccessibilityValue({ text: '20' }),
  );
});

test('a screen reader adjusts the quantity and hears the new total', async () => {
  await openConfirm(await createBookingFixture());

  await fireEventAndFlush(
    screen.getByRole('adjustable', { name: 'Extra bed' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Grand total SAR 1,470.00',
    { queue: true },
  );
});

test.each([
  ['perNight', '45.00 × 1 room × 3 nights', 'Adds one per room per night'],
  ['perPersonNight', '45.00 × 2 guests × 3 nights', 'One covers all guests and nights'],
  ['perStay', '45.00 per stay', 'One covers the whole stay'],
])('a chosen %s add-on says what one step buys', async (unitBasis, formula, description) => {
  const fixture = await createBookingFixture();
  await createAddOn({
    hotelId: fixture.hotel.id,
    name: 'Breakfast',
    unitPrice: '45.00',
    unitBasis,
  });
  await openConfirm(fixture);

  await pressButton('Increase Breakfast');

  const card = within(screen.getByTestId('add-on-Breakfast'));
  expect(card.getByText(formula)).toBeOnTheScreen();
  expect(card.getByText(description)).toBeOnTheScreen();
});

test('the pinned total expands into the breakdown', async () => {
  await openConfirm(await createBookingFixture());
  tapPlusInOneFrame(2);

  await pressButton('Price breakdown');

  expect(screen.getByText('50.00 × 1 room × 3 nights × 2')).toBeOnTheScreen();
  expect(screen.getByText('Add-on total')).toBeOnTheScreen();
});

test('a tap among 100 add-ons renders only its own card', async () => {
  await openConfirm(await createFixtureWithAddOns(100));
  // A component that renders gives its child a new props object.
  const getChildProps = () =>
    screen.UNSAFE_getAllByType(AddOnCard).map((card) => card.children[0].props);
  const propsBeforeTap = getChildProps();

  tapPlusInOneFrame(1);

  const renderedCards = getChildProps().filter((props) => !propsBeforeTap.includes(props));
  expect(renderedCards.map((props) => props.testID)).toEqual(['add-on-Extra bed']);
});

test('scrolling 40 add-ons carries no quantity into recycled rows', async () => {
  await openConfirm(await createFixtureWithAddOns(40));
  tapPlusInOneFrame(2);

  await fireEventAndFlush(screen.getByTestId('add-on-list'), 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: 3200 },
      contentSize: { width: 390, height: 4000 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  await screen.findByText('Service 39');
  const steppers = screen.getAllByRole('adjustable', { name: /^Service/ });
  expect(new Set(steppers.map((stepper) => stepper.props['aria-valuetext']))).toEqual(
    new Set(['0']),
  );
});
