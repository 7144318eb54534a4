import { isolateText } from '@wakala/domain/text';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ChangedValue from '../../components/ChangedValue';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/Text';
import { formatTimestamp } from '../../utils/timestamps';

/** `events` are the history entries that were written after the user opened the booking. */
export default function VersionConflictSheet({ events, onReview, onClose }) {
  return (
    <BottomSheet
      title="This booking has changed"
      footer={<Button label="Review my change again" onPress={onReview} />}
      onClose={onClose}
    >
      <Text color="textMuted">
        It was changed while you were editing, so nothing was saved. Your edits are kept: review
        them on the updated booking.
      </Text>
      {events.map(({ id, byUserName, at, changes }) => (
        <Column key={id} gap="sm">
          <Divider />
          <ListRow
            isCompact
            leading={<Avatar name={byUserName} />}
            title={isolateText(byUserName)}
            subtitle={formatTimestamp(at)}
          />
          {changes.map((change, index) => (
            <ChangedValue key={index} {...change} />
          ))}
        </Column>
      ))}
    </BottomSheet>
  );
}
