import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import ScrollContent from '../../components/ScrollContent';
import StateMessage from '../../components/states/StateMessage';

export default function UnchangeableState({ bookingId }) {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StateMessage
        icon="pencil-off-outline"
        tone="warning"
        title="This booking cannot be changed"
        message="It is no longer confirmed, or its check-in date has passed."
      >
        <Button
          variant="secondary"
          label="View booking"
          onPress={() => navigation.popTo('BookingDetail', { bookingId })}
        />
      </StateMessage>
    </ScrollContent>
  );
}
