import { useSelector } from 'react-redux';
import { selectCurrentUser } from '../store/sessionSlice';

/** Returns the signed-in user, with `businessDate` and `businessTimeZone`, or null. */
export default function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
