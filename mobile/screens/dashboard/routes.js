import { hasPermission } from '@wakala/domain/permissions';
import ActivityScreen from '../activity/ActivityScreen';
import DashboardScreen from './DashboardScreen';

export const tabs = [
  {
    name: 'Dashboard',
    title: 'Dashboard',
    icon: 'view-dashboard',
    component: DashboardScreen,
    isVisible: (user) => hasPermission(user, 'viewDashboard'),
  },
];
export const screens = [
  { name: 'Activity', component: ActivityScreen, permission: 'viewActivity' },
];
