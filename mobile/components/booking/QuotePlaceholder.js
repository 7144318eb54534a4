import Button from '../Button';
import ScrollContent from '../ScrollContent';
import QueryPlaceholder from '../states/QueryPlaceholder';
import StateMessage from '../states/StateMessage';
import { describeFailure } from '../../utils/failures';

const UNBOOKABLE_STATUSES = [400, 409];

/** Replaces a screen's body until its stay has a quote. */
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
