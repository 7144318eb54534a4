import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Money from '../../components/Money';
import OptionRow from '../../components/OptionRow';
import ClosedDates from './ClosedDates';
import InactiveItemBadge from './InactiveItemBadge';

/** With `onSelect`, an active room type is one option of a choice. */
export default function RoomTypeRow({ roomType, isSelected, onSelect }) {
  const { name, maxOccupancy, nightlyRate, active, stopSales } = roomType;
  const rateColor = active ? 'brand' : 'textMuted';
  const rowProps = {
    title: name,
    subtitle: `Sleeps ${maxOccupancy}`,
    trailing: <Money amount={nightlyRate} hasCurrency variant="subtitle" color={rateColor} />,
  };
  const status = active ? <ClosedDates stopSales={stopSales} /> : <InactiveItemBadge />;

  if (onSelect && active) {
    return (
      <OptionRow isSelected={isSelected} onPress={onSelect} {...rowProps}>
        {status}
      </OptionRow>
    );
  }
  return (
    <ListRow
      accessible
      leading={onSelect && <Icon name="cancel" color="textDisabled" />}
      {...rowProps}
    >
      {status}
    </ListRow>
  );
}
