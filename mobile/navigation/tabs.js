import AgenciesScreen from '../screens/agencies/AgenciesScreen';
import MyAgencyScreen from '../screens/agencies/MyAgencyScreen';
import BookingsScreen from '../screens/bookings/BookingsScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import HotelsScreen from '../screens/hotels/HotelsScreen';
import MoreScreen from '../screens/more/MoreScreen';

/** A tab is shown only to a user with its permission. */
export const TABS = [
  {
    name: 'Dashboard',
    title: 'Dashboard',
    icon: 'view-dashboard',
    component: DashboardScreen,
    permission: 'viewDashboard',
  },
  {
    name: 'Bookings',
    title: 'Bookings',
    icon: 'calendar-check',
    component: BookingsScreen,
    permission: 'viewBookings',
  },
  {
    name: 'Hotels',
    title: 'Hotels',
    icon: 'bed-king',
    component: HotelsScreen,
    permission: 'viewHotels',
  },
  {
    name: 'Agencies',
    title: 'Agencies',
    icon: 'briefcase',
    component: AgenciesScreen,
    permission: 'viewAllAgencies',
  },
  {
    name: 'MyAgency',
    title: 'My Agency',
    icon: 'briefcase',
    component: MyAgencyScreen,
    permission: 'viewOwnAgency',
  },
  {
    name: 'More',
    title: 'More',
    icon: 'dots-horizontal-circle',
    component: MoreScreen,
    permission: 'manageOwnAccount',
  },
];
