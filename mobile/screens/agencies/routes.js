import { hasPermission } from '@wakala/domain/permissions';
import AddAgencyScreen from './AddAgencyScreen';
import AgenciesScreen from './AgenciesScreen';
import AgencyDetailScreen from './AgencyDetailScreen';
import MyAgencyScreen from './MyAgencyScreen';

export const tabs = [
  {
    name: 'Agencies',
    title: 'Agencies',
    icon: 'briefcase',
    component: AgenciesScreen,
    isVisible: (user) => hasPermission(user, 'viewAllAgencies'),
  },
  {
    name: 'MyAgency',
    title: 'My Agency',
    icon: 'briefcase',
    component: MyAgencyScreen,
    isVisible: (user) => user.agencyId !== null,
  },
];
export const screens = [
  { name: 'AgencyDetail', component: AgencyDetailScreen, permission: 'viewAllAgencies' },
  { name: 'AddAgency', component: AddAgencyScreen, permission: 'editAgencies' },
];
