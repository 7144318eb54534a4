import Button from '../../components/Button';
import ScrollContent from '../../components/ScrollContent';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import StateMessage from '../../components/states/StateMessage';
import { describeFailure } from '../../utils/failures';

const UNBOOKABLE_STATUSES = [400, 409];

/** Replaces Confirm's body until the stay has a quote. */
export default function QuotePlaceholder({ quoteQuery, onEditStay }) {
  const { error } = quoteQuery;
  return (
    <ScrollContent>
      {UNBOOKABLE_STATUSES.includes(error?.status) ? (
        <StateMessage icon="calendar-remove-outline" tone="warning" {...describeFailure(error)}>
          <Button variant="secondary" label="Edit stay" onPress={onEditStay} />
        </StateMessage>
      ) : (
        <QueryPlaceholder query={quoteQuery} />
      )}
    </ScrollContent>
  );
}
