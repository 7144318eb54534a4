import { screen } from '@testing-library/react-native';
import { stayEdited } from '../store/bookingDraftsSlice';
import { openHotelDraft } from '../store/bookingDraftThunks';
import { pressButton } from './interactions';
import { launchApp } from './launchApp';

/** Launches the app and opens Confirm for the stay of a booking fixture, with no add-on chosen. */
export async function openConfirm({ user, hotel, bookingInput: { addOns, ...stay } }) {
  const app = await launchApp({ user });
  const draftId = app.store.dispatch(
    openHotelDraft({ hotelId: hotel.id, roomTypeId: stay.roomTypeId }),
  );
  app.store.dispatch(stayEdited({ draftId, stay }));
  await app.openScreen('ConfirmBooking', { draftId });
  await screen.findByTestId('grand-total');
  return app;
}

/** Opens Confirm with 2 extra beds chosen, for a total of 1,620.00. */
export async function openConfirmWithAddOns(fixture) {
  const app = await openConfirm(fixture);
  await pressButton('Increase Extra bed');
  await pressButton('Increase Extra bed');
  return app;
}
