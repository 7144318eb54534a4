import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

async function launchAsStaffAdmin() {
  await launchApp({ user: await testServer.createUser({ role: 'staffAdmin' }) });
}

test('the staff admin of an empty database sees the first steps instead of figures', async () => {
  await launchAsStaffAdmin();

  expect(await screen.findByRole('button', { name: 'Add a hotel' })).toBeOnTheScreen();
  expect(screen.queryByText('Revenue')).toBeNull();
});

test('adding an agency from the first steps ticks off that step', async () => {
  await launchAsStaffAdmin();
  await pressButton('Add an agency');
  await typeText('Agency name', 'Bosphorus Tours');
  await typeText('Contact email', 'office@bosphorus.example');
  await typeText('Markup on all hotels', '10');

  await pressButton('Save agency');
  await screen.findByRole('heading', { name: 'Bosphorus Tours' });
  await pressButton('Back');

  expect(await screen.findByLabelText('Add an agency: done')).toBeOnTheScreen();
});
