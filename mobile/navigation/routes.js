import * as agencies from '../screens/agencies/routes';
import * as bookings from '../screens/bookings/routes';
import * as changeBooking from '../screens/changeBooking/routes';
import * as dashboard from '../screens/dashboard/routes';
import * as hotels from '../screens/hotels/routes';
import * as more from '../screens/more/routes';
import * as newBooking from '../screens/newBooking/routes';
import * as reports from '../screens/reports/routes';
import * as users from '../screens/users/routes';

export { publicScreens as PUBLIC_SCREENS } from '../screens/auth/routes';

const FEATURES = [
  dashboard,
  bookings,
  hotels,
  agencies,
  more,
  newBooking,
  changeBooking,
  reports,
  users,
];

export const TABS = FEATURES.flatMap((feature) => feature.tabs);
export const SCREENS = FEATURES.flatMap((feature) => feature.screens);
