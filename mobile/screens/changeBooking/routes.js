import ChangeBookingScreen from './ChangeBookingScreen';

export const tabs = [];
export const screens = [
  { name: 'ChangeBooking', component: ChangeBookingScreen, permission: 'changeBookings' },
];
