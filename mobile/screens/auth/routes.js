import AcceptInviteScreen from './AcceptInviteScreen';
import ResetPasswordScreen from './ResetPasswordScreen';

/** Screens that a link opens with or without a session. */
export const publicScreens = [
  { name: 'AcceptInvite', component: AcceptInviteScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
];
