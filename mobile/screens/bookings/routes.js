import BookingDetailScreen from '../bookingDetail/BookingDetailScreen';
import CancelBookingScreen from '../cancelBooking/CancelBookingScreen';
import RefundsScreen from '../refunds/RefundsScreen';
import BookingsScreen from './BookingsScreen';

export const tabs = [
  {
    name: 'Bookings',
    title: 'Bookings',
    icon: 'calendar-check',
    component: BookingsScreen,
    isVisible: () => true,
  },
];
export const screens = [
  { name: 'BookingDetail', component: BookingDetailScreen, permission: 'viewBookings' },
  { name: 'CancelBooking', component: CancelBookingScreen, permission: 'manageBookings' },
  { name: 'Refunds', component: RefundsScreen, permission: 'manageRefunds' },
];
