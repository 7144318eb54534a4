import { useNavigation } from '@react-navigation/native';
import useIsOnline from '../../hooks/useIsOnline';
import { describeFailure } from '../../utils/failures';
import Button from '../Button';
import StateMessage from './StateMessage';

/** Explains why nothing could be loaded. `subject` completes "Your account cannot open …". */
export default function FailureState({ failure, subject = 'this page', onRetry }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (failure?.code === 'NOT_PERMITTED') {
    return (
      <StateMessage
        icon="shield-lock-outline"
        tone="warning"
        title="Not permitted"
        message={`Your account cannot open ${subject}.`}
      >
        <Button
          variant="secondary"
          label="Go to my bookings"
          onPress={() => navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true })}
        />
      </StateMessage>
    );
  }
  if (failure?.code === 'NOT_FOUND' || failure?.fieldErrors?.id) {
    return (
      <StateMessage
        icon="file-search-outline"
        tone="neutral"
        title="Not found"
        message={`We could not find ${subject}.`}
      >
        <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
      </StateMessage>
    );
  }
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        tone="warning"
        title="Offline"
        message="This is not saved on your phone yet. It will load when you are back online."
      />
    );
  }
  return (
    <StateMessage icon="alert-circle-outline" tone="danger" {...describeFailure(failure)}>
      <Button variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}
