import { screen } from '@testing-library/react-native';
import { launchApp } from './launchApp';

/** Launches the app as a new user with the staff `role`, and opens Agency detail. */
export async function openAgency(agency, role) {
  const app = await launchApp({ user: await testServer.createUser({ role }) });
  await app.openScreen('AgencyDetail', { agencyId: agency.id });
  await screen.findByTestId('wallet-balance');
  return app;
}
