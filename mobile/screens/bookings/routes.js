import BookingDetailScreen from './BookingDetailScreen';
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
];
