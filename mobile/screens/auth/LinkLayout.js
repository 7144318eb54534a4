import { useNavigation } from '@react-navigation/native';
import { INVALID_LINK_DESCRIPTIONS } from '@wakala/domain/accountLinks';
import { isolateText } from '@wakala/domain/text';
import BackButton from '../../components/BackButton';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import FailureState from '../../components/states/FailureState';
import OfflineBanner from '../../components/states/OfflineBanner';
import Skeleton from '../../components/states/Skeleton';
import StateMessage from '../../components/states/StateMessage';
import useCurrentUser from '../../hooks/useCurrentUser';
import { isRefusal } from '../../utils/failures';
import AuthLayout from './AuthLayout';

/** The frame of a screen that a link opens. It renders `children(data)` once `query` finds the link valid. */
export default function LinkLayout({ title, query, children }) {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const { currentData: data, error } = query;

  if (isRefusal(error)) {
    return (
      <AuthLayout backButton={<BackButton />}>
        <StateMessage
          icon="link-variant-off"
          tone="warning"
          {...INVALID_LINK_DESCRIPTIONS[error.linkStatus ?? 'unknown']}
        />
        <Button
          label={currentUser ? 'Back to Wakala' : 'Go to sign-in'}
          onPress={currentUser ? navigation.goBack : navigation.popToTop}
        />
      </AuthLayout>
    );
  }
  if (!data) {
    return (
      <AuthLayout backButton={<BackButton />}>
        {query.isError ? (
          <FailureState failure={error} onRetry={query.refetch} />
        ) : (
          <Skeleton cardCount={2} />
        )}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={title} backButton={<BackButton />}>
      <OfflineBanner />
      {currentUser && currentUser.email !== data.email && (
        <Notice
          tone="warning"
          icon="account-switch-outline"
          title={`You are signed in as ${isolateText(currentUser.displayName)}`}
          message="This link is for another account. Continuing signs you out on this phone."
        />
      )}
      {children(data)}
    </AuthLayout>
  );
}
