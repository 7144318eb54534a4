import ConfirmBookingScreen from '../confirmBooking/ConfirmBookingScreen';
import NewBookingScreen from './NewBookingScreen';

export const tabs = [];
export const screens = [
  { name: 'NewBooking', component: NewBookingScreen, permission: 'manageBookings' },
  { name: 'ConfirmBooking', component: ConfirmBookingScreen, permission: 'manageBookings' },
];
