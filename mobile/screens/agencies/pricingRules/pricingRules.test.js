import { screen } from '@testing-library/react-native';
import { pickDate, pressButton, pressOption, typeText } from '../../../testing/interactions';
import { openAgency } from '../../../testing/openAgency';

const {
  createAgency,
  createClientForRole,
  createHotel,
  createPricingRule,
  createRoomType,
  updateRecord,
} = testServer;

/** Opens the rules of an agency whose one rule is 10% at all hotels, from 1 January 2027. */
async function openPricingRules(ruleFields) {
  const agency = await createAgency();
  const rule = await createPricingRule({
    agencyId: agency.id,
    validFrom: '2027-01-01',
    ...ruleFields,
  });
  const app = await openAgency(agency, 'staffAdmin');
  await pressOption('Pricing rules');
  return { ...app, rule };
}

test('a new rule with a future start date is listed as scheduled', async () => {
  await createHotel({ name: 'Qasr Al Madinah' });
  await openPricingRules();
  await pressButton('Add rule');
  await pressButton('Hotel');
  await pressOption(/Qasr Al Madinah/);
  await pressOption('Fixed amount');
  await typeText('Markup', '25');
  await pickDate('First check-in', '2027-02-01');

  await pressButton('Save rule');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Edit Qasr Al Madinah, +SAR 25.00 per night' }),
  ).toBeOnTheScreen();
});

test('the example prices a room of the hotel found by search', async () => {
  const hotel = await createHotel({ name: 'Dadan Desert Lodge' });
  await createRoomType({ hotelId: hotel.id, netRatePerNight: '100.10' });
  await openPricingRules();
  await pressButton('Add rule');
  await pressButton('Hotel');
  await typeText('Search hotels', 'desert');
  await pressOption(/Dadan Desert Lodge/);

  await typeText('Markup', '15');

  expect(await screen.findByText('The agency pays 115.12 a night')).toBeOnTheScreen();
});

test('removing the end date puts an ended rule back in force', async () => {
  await openPricingRules({ validTo: '2027-01-07' });
  await screen.findByText('Ended');
  await pressButton('Edit All hotels, +10%');
  await pressButton('Remove end date');

  await pressButton('Save rule');

  expect(await screen.findByText('In force')).toBeOnTheScreen();
});

test('an edit keeps a concurrent change to another field', async () => {
  const { rule } = await openPricingRules();
  await pressButton('Edit All hotels, +10%');
  await typeText('Markup', '12,5');
  await updateRecord('pricing_rules', rule.id, { validTo: '2027-01-31' });

  await pressButton('Save rule');

  await screen.findByText('+12.5%');
  expect(screen.getByText('1 – 31 Jan 2027')).toBeOnTheScreen();
});

test('deleting the only global rule shows the net rate warning', async () => {
  await openPricingRules();
  await pressButton('Delete All hotels, +10%');

  await pressButton('Delete rule');

  expect(await screen.findByText('Some stays will sell at the net rate')).toBeOnTheScreen();
});

test('a deletion retried after a lost response is reported as a success', async () => {
  const { network, rule } = await openPricingRules();
  await pressButton('Delete All hotels, +10%');
  network.dropNextResponse(`DELETE /pricing-rules/${rule.id}`);
  await pressButton('Delete rule');

  await pressButton('Retry');

  expect(await screen.findByText('Rule deleted')).toBeOnTheScreen();
});

test('a new rule retried after a lost response is added once', async () => {
  const { network, rule } = await openPricingRules();
  await pressButton('Add rule');
  await typeText('Markup', '15');
  network.dropNextResponse('POST /pricing-rules');
  await pressButton('Save rule');

  await pressButton('Retry');

  await screen.findByText('Rule saved');
  const client = await createClientForRole('finance');
  const { body } = await client.get('/pricing-rules', { agencyId: rule.agencyId });
  expect(body.items.map(({ value }) => value)).toEqual(['15.00', '10.00']);
});
