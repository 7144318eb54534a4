import { useNavigation } from '@react-navigation/native';
import { isRefundAwaited } from '@wakala/domain/bookingStatus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import Row from '../../components/Row';
import { openPendingBookingDraft } from '../../store/bookingDraftThunks';
import RefundSheet from '../refunds/RefundSheet';
import ExportBookingButton from '../reports/ExportBookingButton';
import useAllowedActions from './useAllowedActions';

/** At most two actions, with the primary one last. Confirm moves Export PDF to MoreActionsSheet. */
export default function BookingFooter({ booking }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isRefundSheetOpen, setIsRefundSheetOpen] = useState(false);
  const { canCancel, canConfirm, canRefund } = useAllowedActions(booking);
  const isRefundDue = canRefund && isRefundAwaited(booking);
  const refundLabel = isRefundDue ? 'Enter refund' : 'Raise refund';

  function openConfirm() {
    navigation.navigate('ConfirmBooking', { draftId: dispatch(openPendingBookingDraft(booking)) });
  }

  return (
    <>
      <Footer>
        <Row gap="md" align="stretch" style={isRefundDue && styles.reversed}>
          {canCancel && (
            <Button
              variant="dangerOutline"
              label="Cancel"
              isOnlineOnly
              onPress={() => navigation.navigate('CancelBooking', { bookingId: booking.id })}
              style={styles.button}
            />
          )}
          {canRefund && (
            <Button
              variant={isRefundDue ? 'primary' : 'secondary'}
              label={refundLabel}
              isOnlineOnly
              onPress={() => setIsRefundSheetOpen(true)}
              style={styles.button}
            />
          )}
          {canConfirm ? (
            <Button
              label="Review and confirm"
              isOnlineOnly
              onPress={openConfirm}
              style={styles.wideButton}
            />
          ) : (
            <ExportBookingButton
              booking={booking}
              variant={isRefundDue ? 'secondary' : 'primary'}
              style={styles.button}
            />
          )}
        </Row>
      </Footer>
      {isRefundSheetOpen && (
        <RefundSheet
          booking={booking}
          title={refundLabel}
          onClose={() => setIsRefundSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reversed: { flexDirection: 'row-reverse' },
  button: { flex: 1 },
  wideButton: { flex: 2 },
});
