import ListRow from '../../components/ListRow';
import Money from '../../components/Money';
import OptionRow from '../../components/OptionRow';

/** With `onSelect`, the row is one option of a choice. */
export default function RoomTypeRow({ roomType, isSelected, onSelect }) {
  const rowProps = {
    title: roomType.name,
    subtitle: `Sleeps ${roomType.maxOccupancy}${roomType.active ? '' : ' · Inactive'}`,
    trailing: (
      <Money
        amount={roomType.nightlyRate}
        hasCurrency
        variant="subtitle"
        color={roomType.active ? 'brand' : 'textMuted'}
      />
    ),
  };
  if (!onSelect) return <ListRow accessible {...rowProps} />;
  return <OptionRow isSelected={isSelected} onPress={onSelect} {...rowProps} />;
}
