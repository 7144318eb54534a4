import { formatDateRange } from '@wakala/domain/dates';
import { isolateText } from '@wakala/domain/text';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import Text from '../../components/Text';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useCreateStopSaleMutation, useDeleteStopSaleMutation } from '../../services/api/hotelsApi';
import { findCoveringStopSale, formatNightCount } from './nightRanges';

/** Reopens the selected `range` if all of its nights are closed, and closes it otherwise. */
export default function AvailabilityFooter({ roomType, range, onClearRange }) {
  const toast = useToast();
  const [createStopSale] = useCreateStopSaleMutation();
  const [deleteStopSale] = useDeleteStopSaleMutation();

  function reportSuccess(title) {
    toast.showSuccess(title);
    onClearRange();
  }

  function reportMissingStopSale() {
    toast.showWarning('These nights had already changed', 'Check the calendar for the latest.');
    onClearRange();
  }

  // Each request is an argument of `submit`, so a retry repeats it even after a refetch.
  const closeSubmission = useSubmission({
    sendRequest: (request) => createStopSale(request).unwrap(),
    onSuccess: () => reportSuccess('Nights closed'),
  });
  const reopenSubmission = useSubmission({
    sendRequest: (request) => deleteStopSale(request).unwrap(),
    onSuccess: () => reportSuccess('Nights reopened'),
    failureHandlers: { NOT_FOUND: reportMissingStopSale },
  });

  function getButtonProps() {
    if (!range) return { label: 'Select nights', isDisabled: true };
    const stopSale = findCoveringStopSale(roomType.stopSales, range);
    if (stopSale) {
      return {
        label: `Reopen ${formatNightCount(range)}`,
        onPress: () => reopenSubmission.submit({ id: stopSale.id, ...range }),
      };
    }
    return {
      label: `Close ${formatNightCount(range)}`,
      variant: 'danger',
      onPress: () => closeSubmission.submit({ roomTypeId: roomType.id, ...range }),
    };
  }

  return (
    <Footer>
      {range ? (
        <Text variant="label" align="center" numberOfLines={2}>
          {formatDateRange(range.startDate, range.endDate)} · {isolateText(roomType.name)}
        </Text>
      ) : (
        <Text color="textMuted" align="center">
          Tap the first night, then the last
        </Text>
      )}
      <Button
        isOnlineOnly
        isLoading={closeSubmission.isSubmitting || reopenSubmission.isSubmitting}
        {...getButtonProps()}
      />
    </Footer>
  );
}
