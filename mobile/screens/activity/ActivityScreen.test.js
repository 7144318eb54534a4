import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';
import { ACTIVITY_POLLING_INTERVAL_MS } from '../../services/api/activityApi';
import { pressButton, pressOption, runAndFlush } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

const {
  clock,
  createAgency,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createUser,
} = testServer;

afterEach(() => jest.useRealTimers());

/** Records events with the summaries "Event <firstNumber>" through "Event <lastNumber>". */
function recordEvents(agencyId, firstNumber, lastNumber) {
  return testServer.pool.query(
    `INSERT INTO activity_events (agency_id, type, ref_id, summary, at)
     SELECT $1, 'booking.confirmed', 1, 'Event ' || number, now()
     FROM generate_series($2::integer, $3) AS number`,
    [agencyId, firstNumber, lastNumber],
  );
}

async function postTopUp(agencyId, amount) {
  const client = await createClientForRole('finance');
  await client.post(`/agencies/${agencyId}/wallet-transactions`, { type: 'topup', amount });
}

async function openActivity(user) {
  const app = await launchApp({ user });
  await app.openScreen('Activity');
  return app;
}

function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

function waitForRowCount(rowCount) {
  return waitFor(() => expect(getListProps().data).toHaveLength(rowCount));
}

/** Opens a feed of `eventCount` events, with timers that `advanceToNextPoll` can move. */
async function openFeedWithFakeTimers(eventCount) {
  const user = await createUser();
  await recordEvents(user.agencyId, 1, eventCount);
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const app = await openActivity(user);
  await screen.findByText(`Event ${eventCount}`);
  return { ...app, agencyId: user.agencyId };
}

function advanceToNextPoll() {
  return jest.advanceTimersByTimeAsync(ACTIVITY_POLLING_INTERVAL_MS);
}

describe('rows', () => {
  test('See all opens the events, grouped by day', async () => {
    const fixture = await createBookingFixture();
    for (const time of ['2025-06-01T12:00', '2025-06-02T12:00', '2025-06-02T13:00']) {
      clock.setTime(time);
      await createConfirmedBooking(fixture);
    }
    await launchApp({ user: fixture.user });

    await pressButton('See all activity');

    expect(await screen.findByRole('heading', { name: '2 Jun 2025' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '1 Jun 2025' })).toBeOnTheScreen();
  });

  test('a booking event opens Booking detail', async () => {
    const fixture = await createBookingFixture();
    const { reference } = await createConfirmedBooking(fixture);
    await openActivity(fixture.user);

    await pressButton(new RegExp(`^Confirmed ${reference}`));

    expect(await screen.findByRole('heading', { name: reference })).toBeOnTheScreen();
  });

  test('a wallet event opens Agency detail for staff', async () => {
    const agency = await createAgency({ name: 'Bosphorus Tours' });
    await postTopUp(agency.id, '700.00');
    await openActivity(await createUser({ role: 'reservations' }));

    await pressButton('Topped up the wallet with SAR 700.00');

    expect(await screen.findByRole('heading', { name: 'Bosphorus Tours' })).toBeOnTheScreen();
  });

  test('a wallet event opens My Agency for an agency admin', async () => {
    const user = await createUser({ role: 'agencyAdmin' });
    await postTopUp(user.agencyId, '800.00');
    await openActivity(user);

    await pressButton('Topped up the wallet with SAR 800.00');

    expect(await screen.findByLabelText('My Agency tab')).toBeSelected();
  });

  test('an edit shows its old and new values', async () => {
    const user = await createUser({ role: 'agencyAdmin' });
    const staffClient = await createClientForRole('staffAdmin');
    await staffClient.patch(`/agencies/${user.agencyId}`, { creditLimit: '900.00' });

    await openActivity(user);

    expect(
      await screen.findByLabelText('Credit limit, from SAR 0.00 to SAR 900.00'),
    ).toBeOnTheScreen();
  });

  test('an agent of a new agency sees the empty state, without a filter', async () => {
    await openActivity(await createUser());

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Filter by agency')).toBeNull();
  });

  test('staff filter the events by agency', async () => {
    await recordEvents((await createAgency({ name: 'Amal Tours' })).id, 1, 1);
    await recordEvents((await createAgency()).id, 2, 2);
    await openActivity(await createUser({ role: 'finance' }));
    await screen.findByText('Event 2');

    await pressButton('Filter by agency');
    await pressOption('Amal Tours');

    expect(await screen.findByText(/^Event/)).toHaveTextContent('Event 1');
  });
});

describe('polling', () => {
  test('a poll shows a new event', async () => {
    const { agencyId } = await openFeedWithFakeTimers(1);
    await recordEvents(agencyId, 2, 2);

    await advanceToNextPoll();

    expect(await screen.findByText('Event 2')).toBeOnTheScreen();
  });

  test('a poll with three pages loaded sends one request and leaves no gap', async () => {
    const { agencyId, network } = await openFeedWithFakeTimers(70);
    await pressButton('Load more');
    await waitForRowCount(60);
    await pressButton('Load more');
    await waitForRowCount(70);
    await recordEvents(agencyId, 71, 72);
    const requestCount = network.countRequests('GET /activity');

    await advanceToNextPoll();

    await waitForRowCount(72);
    expect(network.countRequests('GET /activity')).toBe(requestCount + 1);
  });

  test('a poll that finds more than a page of new events leaves no gap', async () => {
    const { agencyId } = await openFeedWithFakeTimers(40);
    await pressButton('Load more');
    await waitForRowCount(40);
    await recordEvents(agencyId, 41, 80);

    await advanceToNextPoll();

    await waitForRowCount(60);
    expect(getListProps().data.at(-1).summary).toBe('Event 21');
  });

  test.each([
    ['in the background', (app) => app.setAppState('background')],
    ['while offline', (app) => app.setOnline(false)],
    ['under another screen', (app) => app.openScreen('BookingDetail', { bookingId: '999' })],
    [
      'while the list is scrolled',
      () =>
        runAndFlush(() => getListProps().onScroll({ nativeEvent: { contentOffset: { y: 500 } } })),
    ],
  ])('polling stops %s', async (situation, enterSituation) => {
    const app = await openFeedWithFakeTimers(1);
    await enterSituation(app);
    const requestCount = app.network.countRequests('GET /activity');

    await advanceToNextPoll();

    expect(app.network.countRequests('GET /activity')).toBe(requestCount);
  });
});
