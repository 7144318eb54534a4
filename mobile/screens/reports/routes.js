import ReportsScreen from './ReportsScreen';

export const tabs = [];
export const screens = [{ name: 'Reports', component: ReportsScreen, permission: 'exportReports' }];
