import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hasPermission } from '@wakala/domain/permissions';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { colors } from '../constants/theme';
import useAdapters from '../hooks/useAdapters';
import useCurrentUser from '../hooks/useCurrentUser';
import SignInScreen from '../screens/auth/SignInScreen';
import { useGetCurrentUserQuery } from '../services/api/authApi';
import { selectUnansweredDraftId } from '../store/bookingDraftsSlice';
import { PUBLIC_SCREENS, SCREENS } from './screens';
import TabNavigator from './TabNavigator';
import useIncomingLinks from './useIncomingLinks';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.background },
};
/** Keeps the business date current while the app stays open past midnight. */
const USER_POLLING_INTERVAL_MS = 60_000;

function listScreens(user) {
  if (!user) return [{ name: 'SignIn', component: SignInScreen }, ...PUBLIC_SCREENS];
  const permittedScreens = SCREENS.filter(({ permission }) => hasPermission(user, permission));
  return [{ name: 'Tabs', component: TabNavigator }, ...permittedScreens, ...PUBLIC_SCREENS];
}

function StackNavigator({ user }) {
  useGetCurrentUserQuery(undefined, {
    skip: !user,
    pollingInterval: USER_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    selectFromResult: () => ({}),
  });
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {listScreens(user).map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

export default function RootNavigator() {
  const store = useStore();
  const user = useCurrentUser();
  const navigationRef = useNavigationContainerRef();
  // Another user or role gets a new container, so that no screen keeps the previous one's state.
  const sessionKey = user ? `${user.id} ${user.role}` : 'signedOut';
  const [readySessionKey, setReadySessionKey] = useState(null);
  useIncomingLinks(navigationRef, readySessionKey === sessionKey);

  // Exports hold one user's data, so none is kept past a sign-out, a role change or a restart.
  const { deleteExportedFiles } = useAdapters();
  useEffect(() => {
    deleteExportedFiles();
  }, [deleteExportedFiles, sessionKey]);

  function finishLaunch() {
    const draftId = selectUnansweredDraftId(store.getState());
    if (draftId && hasPermission(user, 'manageBookings'))
      navigationRef.navigate('ConfirmBooking', { draftId });
    setReadySessionKey(sessionKey);
  }

  return (
    <NavigationContainer
      key={sessionKey}
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={finishLaunch}
    >
      <StackNavigator user={user} />
    </NavigationContainer>
  );
}
