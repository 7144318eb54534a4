import { BOOKING_STATUS_LABELS } from '@wakala/domain/labels';
import { BOOKING_STATUS_APPEARANCES } from '../../constants/bookingStatuses';
import Badge from '../Badge';

export default function BookingStatusBadge({ status }) {
  return <Badge label={BOOKING_STATUS_LABELS[status]} {...BOOKING_STATUS_APPEARANCES[status]} />;
}
