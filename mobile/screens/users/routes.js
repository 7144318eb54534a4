import UsersScreen from './UsersScreen';

export const tabs = [];
export const screens = [{ name: 'Users', component: UsersScreen, permission: 'viewUsers' }];
