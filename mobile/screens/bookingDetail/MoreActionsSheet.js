import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { View } from 'react-native';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/sheets/BottomSheet';
import useAdapters from '../../hooks/useAdapters';
import useIsOnline from '../../hooks/useIsOnline';
import useToast from '../../hooks/useToast';
import ExportBookingButton from '../reports/ExportBookingButton';
import useAllowedActions from './useAllowedActions';

export default function MoreActionsSheet({ booking, onClose }) {
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { shareText } = useAdapters();
  const { canChange, canConfirm } = useAllowedActions(booking);

  function openChangeBooking() {
    onClose();
    navigation.navigate('ChangeBooking', { bookingId: booking.id });
  }

  async function copyReference() {
    await Clipboard.setStringAsync(booking.reference);
    onClose();
    toast.showSuccess('Reference copied', booking.reference);
  }

  // iOS presents the share sheet from this one, which therefore closes afterwards.
  async function shareLink() {
    await shareText(`Booking ${booking.reference}: ${Linking.createURL(`bookings/${booking.id}`)}`);
    onClose();
  }

  return (
    <BottomSheet
      title="More actions"
      footer={canConfirm && <ExportBookingButton booking={booking} variant="secondary" />}
      onClose={onClose}
    >
      <View>
        {canChange && (
          <ListRow
            leading={<IconCircle icon="pencil-outline" tone={isOnline ? 'brand' : 'neutral'} />}
            title="Change booking"
            subtitle={isOnline ? 'Dates, rooms, guests and add-ons' : 'Not available offline'}
            isDisabled={!isOnline}
            onPress={openChangeBooking}
          />
        )}
        <ListRow
          leading={<IconCircle icon="content-copy" />}
          title="Copy reference"
          subtitle={booking.reference}
          trailing={false}
          onPress={copyReference}
        />
        <ListRow
          leading={<IconCircle icon="share-variant-outline" />}
          title="Share link"
          subtitle="Opens in Wakala, for this agency and our staff"
          trailing={false}
          onPress={shareLink}
        />
      </View>
    </BottomSheet>
  );
}
