import {
  canCancelBooking,
  canChangeBooking,
  canConfirmBooking,
  canSetRefund,
} from '@wakala/domain/bookingStatus';
import { hasPermission } from '@wakala/domain/permissions';
import useCurrentUser from '../../hooks/useCurrentUser';

/** Returns what the current user can do with `booking` today. */
export default function useAllowedActions(booking) {
  const user = useCurrentUser();
  const canManage = hasPermission(user, 'manageBookings');
  return {
    canConfirm: canManage && canConfirmBooking(booking, user.businessDate),
    canCancel: canManage && canCancelBooking(booking, user.businessDate),
    canChange:
      hasPermission(user, 'changeBookings') && canChangeBooking(booking, user.businessDate),
    canRefund: hasPermission(user, 'manageRefunds') && canSetRefund(booking),
  };
}
