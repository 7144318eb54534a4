import Button from '../Button';
import IconCircle from '../IconCircle';
import ListRow from '../ListRow';
import Text from '../Text';
import BottomSheet from './BottomSheet';

/** A sheet that only informs: `message`, then one row for each `{ icon, title, subtitle }` item. */
export default function AdviceSheet({ title, message, items, onClose }) {
  return (
    <BottomSheet
      title={title}
      footer={<Button label="Got it" onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="textMuted">{message}</Text>
      {items.map(({ icon, ...item }) => (
        <ListRow key={icon} isCompact leading={<IconCircle icon={icon} />} {...item} />
      ))}
    </BottomSheet>
  );
}
