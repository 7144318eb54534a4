import { describePolicy } from '@wakala/domain/bookingText';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Text from '../../components/Text';
import PolicyPeriods from './PolicyPeriods';

const PENDING_POLICY_TEXT =
  'A pending booking is free to cancel. Nothing was charged, so there is no penalty and no refund.';

export default function PolicyCard({ estimate, checkIn }) {
  const isPending = estimate.status === 'pending';
  return (
    <Card>
      <CardTitle icon="shield-check-outline" title="Cancellation policy" />
      <Text color="textMuted">
        {isPending ? PENDING_POLICY_TEXT : describePolicy(estimate.cancellationPolicy)}
      </Text>
      {!isPending && estimate.cancellationPolicy && (
        <PolicyPeriods estimate={estimate} checkIn={checkIn} />
      )}
    </Card>
  );
}
