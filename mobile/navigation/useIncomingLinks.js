import { StackActions } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { sessionEnded } from '../store/sessionSlice';

const LINK_PATTERN = /\/(bookings|invites|password-resets)\/([\w-]+)\/?(?:[?#].*)?$/;

const ROUTE_BUILDERS = {
  bookings: (bookingId) => ({ name: 'BookingDetail', params: { bookingId } }),
  invites: (token) => ({ name: 'AcceptInvite', params: { token } }),
  'password-resets': (token) => ({ name: 'ResetPassword', params: { token } }),
};

/** Opens links such as wakala://bookings/12. A link waits until its screen exists, after sign-in. */
export default function useIncomingLinks(navigationRef, isNavigationReady) {
  const [pendingRoute, setPendingRoute] = useState(null);
  const openedRouteRef = useRef(null);
  const dispatch = useDispatch();

  useEffect(() => {
    function receiveUrl(url) {
      const match = url?.match(LINK_PATTERN);
      if (match) setPendingRoute(ROUTE_BUILDERS[match[1]](match[2]));
    }
    Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!pendingRoute || !isNavigationReady) return;
    if (!navigationRef.getRootState().routeNames.includes(pendingRoute.name)) return;
    navigationRef.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
    openedRouteRef.current = pendingRoute;
    setPendingRoute(null);
  }, [pendingRoute, isNavigationReady, navigationRef]);

  // The server can reject a stored session just after a link was opened, which closes its screen.
  useEffect(() => {
    function reopenLink({ payload: endReason }) {
      const openedRoute = openedRouteRef.current;
      if (endReason && openedRoute && openedRoute.name === navigationRef.getCurrentRoute()?.name)
        setPendingRoute(openedRoute);
    }
    return dispatch(addListener({ actionCreator: sessionEnded, effect: reopenLink }));
  }, [dispatch, navigationRef]);
}
