import ActivityScreen from '../screens/activity/ActivityScreen';
import AddAgencyScreen from '../screens/agencies/AddAgencyScreen';
import AgencyDetailScreen from '../screens/agencies/AgencyDetailScreen';
import AcceptInviteScreen from '../screens/auth/AcceptInviteScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import BookingDetailScreen from '../screens/bookingDetail/BookingDetailScreen';
import CancelBookingScreen from '../screens/cancelBooking/CancelBookingScreen';
import ChangeBookingScreen from '../screens/changeBooking/ChangeBookingScreen';
import ConfirmBookingScreen from '../screens/confirmBooking/ConfirmBookingScreen';
import AddHotelScreen from '../screens/hotels/AddHotelScreen';
import AvailabilityScreen from '../screens/hotels/AvailabilityScreen';
import EditHotelScreen from '../screens/hotels/EditHotelScreen';
import HotelDetailScreen from '../screens/hotels/HotelDetailScreen';
import NewBookingScreen from '../screens/newBooking/NewBookingScreen';
import RefundsScreen from '../screens/refunds/RefundsScreen';
import ReportsScreen from '../screens/reports/ReportsScreen';
import UsersScreen from '../screens/users/UsersScreen';

/** Screens that a link opens, with or without a session. */
export const PUBLIC_SCREENS = [
  { name: 'AcceptInvite', component: AcceptInviteScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
];

/** Screens above the tabs. Each exists only for a user with its permission. */
export const SCREENS = [
  { name: 'BookingDetail', component: BookingDetailScreen, permission: 'viewBookings' },
  { name: 'CancelBooking', component: CancelBookingScreen, permission: 'manageBookings' },
  { name: 'Refunds', component: RefundsScreen, permission: 'manageRefunds' },
  { name: 'ChangeBooking', component: ChangeBookingScreen, permission: 'changeBookings' },
  { name: 'HotelDetail', component: HotelDetailScreen, permission: 'viewHotels' },
  { name: 'AddHotel', component: AddHotelScreen, permission: 'editCatalog' },
  { name: 'EditHotel', component: EditHotelScreen, permission: 'editCatalog' },
  { name: 'Availability', component: AvailabilityScreen, permission: 'editCatalog' },
  { name: 'NewBooking', component: NewBookingScreen, permission: 'manageBookings' },
  { name: 'ConfirmBooking', component: ConfirmBookingScreen, permission: 'manageBookings' },
  { name: 'AgencyDetail', component: AgencyDetailScreen, permission: 'viewAllAgencies' },
  { name: 'AddAgency', component: AddAgencyScreen, permission: 'editAgencies' },
  { name: 'Activity', component: ActivityScreen, permission: 'viewActivity' },
  { name: 'Reports', component: ReportsScreen, permission: 'exportReports' },
  { name: 'Users', component: UsersScreen, permission: 'viewUsers' },
];
