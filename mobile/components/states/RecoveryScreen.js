import { useDispatch } from 'react-redux';
import { baseApi } from '../../services/api/baseApi';
import Button from '../Button';
import Screen from '../Screen';
import TabHeader from '../TabHeader';
import StateMessage from './StateMessage';

/** Replaces the app after a render error. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  const dispatch = useDispatch();

  // Cached data may have caused the error.
  function restartApp() {
    dispatch(baseApi.util.resetApiState());
    resetErrorBoundary();
  }

  return (
    <Screen>
      <TabHeader title="Wakala" />
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="This screen could not be shown. Your bookings and wallet are not affected."
      >
        <Button icon="refresh" label="Reload" onPress={restartApp} />
      </StateMessage>
    </Screen>
  );
}
